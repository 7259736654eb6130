import { StyleSheet } from 'react-native';

import { ListRow } from '../../src/components/ListRow';
import { SectionLabel } from '../../src/components/SectionLabel';
import { Stack } from '../../src/components/Stack';
import { spacing } from '../../src/styles/tokens';
import { ROLES } from '../../src/utils/labels';
import { joinDetails } from '../../src/utils/text';
import demoAccounts from '../demo-accounts.json';

const ROLE_ICONS = { captain: 'bus-outline', operator: 'grid-outline', agent: 'headset-outline' };

/** One-tap sign-in for each demo account. */
export function DemoAccounts({ onSelect }) {
  return (
    <Stack gap={0} style={styles.list}>
      <SectionLabel label="Demo accounts" />
      {demoAccounts.map(({ name, role, email, password }) => (
        <ListRow
          key={email}
          icon={ROLE_ICONS[role]}
          title={name}
          caption={joinDetails(ROLES[role].label, email)}
          onPress={() => onSelect({ email, password })}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.lg },
});
