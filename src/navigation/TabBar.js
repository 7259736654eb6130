import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { useUnreadCounts } from '../screens/messages';
import { colors, sizes, spacing } from '../styles/tokens';

/** The bottom bar, or the side rail when `isRail`. `tabs` is in the order of `state.routes`. */
export function TabBar({ tabs, isRail, state, navigation, insets }) {
  const unreadCounts = useUnreadCounts();
  const barStyle = isRail
    ? [styles.rail, { paddingTop: insets.top + spacing.lg }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="tablist" style={barStyle}>
      {tabs.map(({ name, label, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const unreadCount = unreadCounts[name];
        return (
          <PressableScale
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={unreadCount ? `${label}, ${unreadCount} unread` : label}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <View>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={25} color={color} />
              <CountBadge count={unreadCount} style={styles.badge} />
            </View>
            <AppText variant="tabLabel" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rail: {
    width: sizes.railWidth,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { alignItems: 'center', gap: 2 },
  barTab: { flex: 1, paddingVertical: spacing.sm },
  railTab: { paddingVertical: spacing.lg },
  badge: { position: 'absolute', top: -4, left: 15 },
});
