const IGNORED_MESSAGES = [
  // Chromium's own reports of a failed request, which tests cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web's notices about props that Paper and React Navigation use on phones.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  // The tests turn reduced motion on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns a list that receives each warning, error and uncaught exception of `page`. */
export function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}
