/**
 * Limits callbacks to one an interval for each key. The first runs at once; of those that arrive
 * during the interval, the last runs at its end.
 */
export function createKeyedThrottle() {
  const intervals = new Map();

  function run(key, intervalMs, callback) {
    if (intervals.has(key)) {
      intervals.get(key).nextCallback = callback;
      return;
    }
    const timer = setTimeout(() => {
      const { nextCallback } = intervals.get(key);
      intervals.delete(key);
      if (nextCallback) run(key, intervalMs, nextCallback);
    }, intervalMs);
    intervals.set(key, { timer, nextCallback: null });
    callback();
  }

  function cancelAll() {
    intervals.forEach(({ timer }) => clearTimeout(timer));
    intervals.clear();
  }

  return { run, cancelAll };
}
