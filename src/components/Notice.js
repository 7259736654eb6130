import { StyleSheet } from 'react-native';

import { radii, spacing, tones } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = { danger: 'alert-circle', success: 'checkmark-circle', accent: 'warning' };

/** An inline message. One with the danger tone is an alert for screen readers. */
export function Notice({ tone = 'info', icon, title, message, actionLabel, onAction, style }) {
  const { color, tint } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tint }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} size={20} color={color} />
      <Stack fill gap={2}>
        {title ? (
          <AppText variant="bodySmall" style={[styles.title, { color }]}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="bodySmall">{message}</AppText> : null}
        {actionLabel && (
          <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: radii.input },
  title: { fontWeight: '700' },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginBottom: -spacing.md },
});
