import { use, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../styles/tokens';
import { ScreenContext } from '../utils/uiContexts';
import { Header } from './Header';
import { PullToRefresh } from './PullToRefresh';
import { Stack } from './Stack';

/** A `contentStyle` that centres a `fixed` layout at the width of a form. */
export const readableColumnStyle = {
  width: '100%',
  maxWidth: sizes.readableWidth,
  alignSelf: 'center',
};

function ScrollLayout({ footer, bottomInset, onRefresh, isRefreshing, contentStyle, children }) {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && <PullToRefresh isRefreshing={isRefreshing} onRefresh={onRefresh} />
        }
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
      <Footer bottomInset={bottomInset}>{footer}</Footer>
    </>
  );
}

function FormLayout({ footer, bottomInset, contentStyle, children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          styles.formContent,
          readableColumnStyle,
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer bottomInset={bottomInset}>{footer}</Footer>
      </KeyboardStickyView>
    </>
  );
}

function FixedLayout({ footer, bottomInset, contentStyle, children }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <View style={[styles.fill, contentStyle]}>{children}</View>
      <Footer bottomInset={bottomInset}>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

function Footer({ bottomInset, children }) {
  if (!children) return <View style={{ height: bottomInset }} />;
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
      <Stack gap="sm" style={[readableColumnStyle, styles.footerContent]}>
        {children}
      </Stack>
    </View>
  );
}

const LAYOUTS = { scroll: ScrollLayout, form: FormLayout, fixed: FixedLayout };

/**
 * The frame of every screen: safe areas, header, offline banner, content and a pinned `footer`.
 * `layout` is `scroll` (padded), `form` (padded, readable width, follows the keyboard) or `fixed`
 * (unpadded, for a list or the camera). Without a title or a way back there is no header.
 */
export function Screen({
  title,
  caption,
  eyebrow,
  actions,
  headerAccessory,
  layout = 'scroll',
  ...layoutProps
}) {
  const { onBack, banner, isAboveTabBar } = use(ScreenContext);
  const insets = useSafeAreaInsets();
  const Layout = LAYOUTS[layout];

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {(title || onBack) && (
        <Header
          title={title}
          caption={caption}
          eyebrow={eyebrow}
          actions={actions}
          onBack={onBack}
        />
      )}
      {banner}
      {headerAccessory}
      <Layout bottomInset={isAboveTabBar ? 0 : insets.bottom} {...layoutProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  formContent: { gap: spacing.lg },
  footerContent: { paddingHorizontal: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
