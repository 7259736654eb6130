import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `text` whenever it appears or changes. `aria-live` cannot do this:
 * iOS has no live regions, and on Android view flattening detaches a region from its text.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
