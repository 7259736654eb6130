import { escapeHtml, joinList, normalizeSearchText, pluralize } from './text';

test.each([
  [0, '0 tickets'],
  [1, '1 ticket'],
  [2, '2 tickets'],
])('a count of %i reads %s', (count, expected) => {
  expect(pluralize(count, 'ticket')).toBe(expected);
});

test.each([
  [[3], '3'],
  [[3, 4], '3 and 4'],
  [[3, 4, 5, 6, 7], '3, 4, 5 and 2 more'],
])('the list %j reads %s', (items, expected) => {
  expect(joinList(items, 3)).toBe(expected);
});

test.each([
  ['  Sofia  ÁLVAREZ ', 'sofia alvarez'],
  ['Łukasz Søren Weiß', 'lukasz soren weiss'],
  ['অর্জুন', 'অর্জুন'],
])('%s is searched as %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('markup in a name becomes text', () => {
  expect(escapeHtml(`<b a="1">O'Neil & Co`)).toBe('&lt;b a=&quot;1&quot;&gt;O&#39;Neil &amp; Co');
});
