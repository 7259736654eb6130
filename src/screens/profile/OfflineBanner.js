import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectWaitingActions } from '../../store/queue/queueSelectors';
import { sizes, spacing, tones } from '../../styles/tokens';
import { joinDetails, pluralize } from '../../utils/text';

// An upload that ends sooner, such as that of a chat message, shows no banner.
const SLOW_UPLOAD_MS = 2_000;

const selectHasOnlyScans = (state) =>
  selectWaitingActions(state).every(({ type }) => type === 'scan');

function useBannerContent() {
  const { isOffline, pendingCount, conflictCount } = useSyncStatus();
  const noun = useSelector(selectHasOnlyScans) ? 'scan' : 'item';
  const isUploadSlow = useDebouncedValue(pendingCount > 0, SLOW_UPLOAD_MS);
  const waitingText = pendingCount > 0 && `${pluralize(pendingCount, noun)} waiting to upload`;

  if (isOffline) {
    const text = joinDetails('Offline', waitingText || 'Showing saved data');
    return { icon: 'cloud-offline-outline', tone: 'accent', text };
  }
  if (conflictCount > 0) {
    const text = `${pluralize(conflictCount, 'sync conflict')} to check`;
    return { icon: 'git-compare', tone: 'danger', text };
  }
  if (waitingText && isUploadSlow) {
    return { icon: 'cloud-upload-outline', tone: 'info', text: waitingText };
  }
  return null;
}

/** Shows while the device is offline, an upload is slow or a conflict is open. */
export function OfflineBanner({ onPress }) {
  const content = useBannerContent();
  if (!content) return null;

  const { color, tint } = tones[content.tone];
  const children = (
    <>
      <Icon name={content.icon} size={18} color={color} />
      <AppText variant="bodySmall" maxFontSizeMultiplier={1.3} style={[styles.text, { color }]}>
        {content.text}
      </AppText>
    </>
  );
  return (
    <Animated.View entering={FadeIn} testID="offline-banner" style={{ backgroundColor: tint }}>
      {onPress ? (
        <Pressable
          role="button"
          accessibilityHint="Opens Sync"
          onPress={onPress}
          style={({ pressed }) => [styles.row, pressed && { backgroundColor: tint }]}
        >
          {children}
          <Icon name="chevron-forward" size={18} color={color} />
        </Pressable>
      ) : (
        <View style={styles.row}>{children}</View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, fontWeight: '700' },
});
