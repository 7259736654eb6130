import { getStopErrors, matchImportedStops, parseCoordinate, validateStops } from './stopRules';

const buildStops = (...offsets) =>
  offsets.map((offset, index) => ({ name: `Stop ${index + 1}`, offset_min: offset }));

test('accepts equal offsets', () => {
  expect(validateStops(buildStops(0, 0, 30))).toBe(true);
});

test('needs two stops', () => {
  expect(validateStops(buildStops(0))).toBe('Add at least 2 stops');
});

test('needs the first offset to be 0', () => {
  expect(getStopErrors(buildStops(5, 30))).toEqual(['The first stop must be at 0 minutes', null]);
});

test('compares an offset with the last one that is present', () => {
  expect(getStopErrors(buildStops(0, 60, null, 30))).toEqual([
    null,
    null,
    'Add the minutes from departure',
    'Earlier than Stop 2',
  ]);
});

test.each([
  ['22.56', 22.56],
  [' -88,35 ', -88.35],
  ['0', 0],
  ['', null],
  ['1e3', NaN],
  ['north', NaN],
])('parses the coordinate %j', (text, expected) => {
  expect(parseCoordinate(text)).toBe(expected);
});

test('gives each current id to one imported stop of the same name', () => {
  const currentStops = [{ id: 'depot', name: 'Depot' }];
  const importedStops = [{ name: 'Market' }, { name: 'Depot' }, { name: 'Depot' }];

  const ids = matchImportedStops(importedStops, currentStops).map((stop) => stop.id);

  expect(ids).toEqual([undefined, 'depot', undefined]);
});
