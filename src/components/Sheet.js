import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { SheetScrollView } from './SheetScrollView';
import { Stack } from './Stack';

/**
 * A bottom sheet (a centred panel on tablets), shown while mounted. Its content scrolls.
 * With `layout="fixed"` it is tall and the children, such as a list, do their own scrolling.
 */
export function Sheet({ title, caption, onDismiss, footer, layout = 'scroll', children }) {
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width >= sizes.tabletWidth;
  const isFixed = layout === 'fixed';

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isCentered ? 0 : -insets.bottom}
        style={styles.keyboardArea}
      >
        <View
          style={[
            styles.area,
            { paddingTop: insets.top + spacing.xxl },
            isCentered && styles.centeredArea,
          ]}
        >
          <Animated.View
            entering={FadeInDown.duration(220)}
            style={[
              styles.sheet,
              isFixed && styles.tallSheet,
              isCentered ? styles.centeredSheet : { paddingBottom: insets.bottom },
            ]}
          >
            <Row style={styles.header}>
              <Stack fill gap={2}>
                <AppText role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </AppText>
                {caption ? (
                  <AppText variant="caption" maxFontSizeMultiplier={1.3}>
                    {caption}
                  </AppText>
                ) : null}
              </Stack>
              <IconButton icon="close" label="Close" color="textSecondary" onPress={onDismiss} />
            </Row>
            {isFixed ? (
              <Stack fill>{children}</Stack>
            ) : (
              <SheetScrollView>{children}</SheetScrollView>
            )}
            {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredArea: { justifyContent: 'center', paddingBottom: spacing.xxl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.readableWidth,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tallSheet: { height: 640 },
  centeredSheet: { borderRadius: radii.sheet },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
