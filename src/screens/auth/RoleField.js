import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useHasLargeText } from '../../components/useHasLargeText';
import { ROLES } from '../../utils/labels';

const OPTIONS = [
  { role: 'captain', icon: 'bus-outline', caption: 'I drive and board passengers' },
  { role: 'operator', icon: 'grid-outline', caption: 'I plan trips and bookings' },
];

export function RoleField({ control }) {
  const { field } = useController({ control, name: 'role' });
  const flexBasis = useHasLargeText() ? '100%' : '40%';

  return (
    <Stack gap="sm">
      <AppText aria-hidden variant="label">
        Role
      </AppText>
      <Row wrap role="radiogroup" aria-label="Role" align="stretch">
        {OPTIONS.map(({ role, icon, caption }) => {
          const isSelected = field.value === role;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Card
              key={role}
              role="radio"
              aria-label={ROLES[role].label}
              aria-checked={isSelected}
              accessibilityHint={caption}
              isHighlighted={isSelected}
              onPress={() => field.onChange(role)}
              style={[styles.option, { flexBasis }]}
            >
              <Row justify="space-between">
                <Icon name={icon} color={color} />
                <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
              </Row>
              <Stack gap={0}>
                <AppText>{ROLES[role].label}</AppText>
                <AppText variant="caption">{caption}</AppText>
              </Stack>
            </Card>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
});
