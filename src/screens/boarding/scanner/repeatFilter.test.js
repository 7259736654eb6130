import { createRepeatFilter, FRAME_EXIT_GAP_MS } from './repeatFilter';

test('accepts a code once however long it stays in the frame', () => {
  const isNewPresentation = createRepeatFilter();
  const frameTimes = Array.from({ length: 300 }, (_, index) => index * 33);

  expect(frameTimes.filter((time) => isNewPresentation('A', time))).toEqual([0]);
});

test('accepts a code again after it left the frame', () => {
  const isNewPresentation = createRepeatFilter();
  isNewPresentation('A', 0);

  expect(isNewPresentation('A', FRAME_EXIT_GAP_MS)).toBe(true);
});

test('accepts each of two codes that share the frame once', () => {
  const isNewPresentation = createRepeatFilter();
  const frames = ['A', 'B', 'A', 'B', 'A'];

  expect(frames.filter((value, index) => isNewPresentation(value, index * 33))).toEqual(['A', 'B']);
});
