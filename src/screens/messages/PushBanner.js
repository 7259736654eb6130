import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import { Stack } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { usePushDelivery } from './usePushDelivery';

const BANNER_DURATION_MS = 6000;
const MAX_FONT_SCALE = 1.4;

/** Shows the latest push over the top of any screen. The inbox keeps it afterwards. */
export function PushBanner() {
  const insets = useSafeAreaInsets();
  const [banner, setBanner] = useState(null);
  const openNotification = usePushDelivery(setBanner);
  useAnnouncement(banner && `${banner.title}. ${banner.body}`);

  useEffect(() => {
    if (!banner) return undefined;
    const timer = setTimeout(() => setBanner(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  return (
    <View style={[styles.area, { top: insets.top + spacing.sm }]}>
      <Animated.View
        key={banner.link.id}
        testID="push-banner"
        entering={FadeInUp.duration(220)}
        style={styles.banner}
      >
        <PressableScale
          pressedScale={0.98}
          style={styles.message}
          onPress={() => {
            setBanner(null);
            openNotification(banner.link);
          }}
        >
          <IconTile icon={banner.icon} tone={banner.tone} size={40} />
          <Stack fill gap={0}>
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={2}>
              {banner.title}
            </AppText>
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="bodySmall" numberOfLines={3}>
              {banner.body}
            </AppText>
            {banner.routeName && (
              <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" numberOfLines={1}>
                {banner.routeName}
              </AppText>
            )}
          </Stack>
        </PressableScale>
        <IconButton
          icon="close"
          label="Dismiss notification"
          color="textSecondary"
          onPress={() => setBanner(null)}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});
