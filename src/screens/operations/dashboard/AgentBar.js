import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { usePagedList } from '../../../hooks/usePagedList';
import { colors, sizes, spacing } from '../../../styles/tokens';
import { CompanyPickerSheet } from './CompanyPickerSheet';

const ALL_COMPANIES = 'All companies';

/** An agent's company filter, and the count of accounts that await approval in any company. */
export function AgentBar({ company, onCompanyChange, onCreateCompany, onShowPending }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pendingPage = usePagedList('listAccounts', { status: 'pending' }).firstPage;
  const pendingCount = pendingPage?.items.length ?? 0;
  const pendingLabel = `${pendingCount}${pendingPage?.next_cursor ? '+' : ''} to approve`;
  const companyName = company?.name ?? ALL_COMPANIES;

  function createCompany() {
    setIsPickerOpen(false);
    onCreateCompany();
  }

  return (
    <Row justify="space-between" style={styles.bar}>
      <PressableScale
        aria-label={`Company: ${companyName}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.control, styles.shrinkable]}
      >
        <Icon name="business-outline" size={18} color="accent" />
        <AppText
          variant="bodySmall"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.shrinkable}
        >
          {companyName}
        </AppText>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </PressableScale>
      {pendingCount > 0 && (
        <PressableScale aria-label={pendingLabel} onPress={onShowPending} style={styles.control}>
          <Pill label={pendingLabel} tone="accent" icon="person-add" />
        </PressableScale>
      )}
      {isPickerOpen && (
        <CompanyPickerSheet
          title="Company"
          noneLabel={ALL_COMPANIES}
          value={company?.id ?? null}
          onSelect={(id, option) => onCompanyChange(option.record ?? null)}
          onCreateCompany={createCompany}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  shrinkable: { flexShrink: 1 },
});
