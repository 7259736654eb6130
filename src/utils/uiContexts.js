import { createContext } from 'react';

/**
 * What navigation knows about the screen's position: `onBack`, the `banner` under the header,
 * whether a tab bar already covers the bottom inset, and the `width` of its pane.
 */
export const ScreenContext = createContext({});

/** Holds `openDialog`, `cancelDialog` and `showSnackbar`, from FeedbackProvider. */
export const FeedbackContext = createContext(null);
