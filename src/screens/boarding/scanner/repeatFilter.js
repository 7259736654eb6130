// expo-camera reports a code on every frame and has no event for a code that leaves the frame. It
// also drops identical events for 500 ms, so the gap must be well above that plus a refocus.
export const FRAME_EXIT_GAP_MS = 2000;

/**
 * Returns `isNewPresentation(value, time)`, which is true only when the camera has not reported
 * `value` within the `FRAME_EXIT_GAP_MS` before `time`.
 */
export function createRepeatFilter() {
  const lastSeenTimes = new Map();

  return function isNewPresentation(value, time) {
    for (const [seenValue, seenTime] of lastSeenTimes) {
      if (time - seenTime >= FRAME_EXIT_GAP_MS) lastSeenTimes.delete(seenValue);
    }
    const isNew = !lastSeenTimes.has(value);
    lastSeenTimes.set(value, time);
    return isNew;
  };
}
