import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';

import { spacing } from '../styles/tokens';

const FIELD_LABEL_HEIGHT = 32;

/**
 * A sheet's scrolling content. The keyboard shortens the sheet, after which iOS leaves the focused
 * input wherever it was, so it is scrolled into view.
 */
export function SheetScrollView({ children }) {
  const scrollView = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView.current.getInnerViewRef(),
        (_left, top) => scrollView.current?.scrollTo({ y: Math.max(top - FIELD_LABEL_HEIGHT, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
