import { matchesSearch } from './search';

test.each([
  ['alvarez', 'Sofia Álvarez'],
  ['ÁLVAREZ', 'Sofia Alvarez'],
  ['alvarez sofia', 'Sofia Álvarez'],
  ['soren', 'Søren Holm'],
  ['অনির্বাণ', 'অনির্বাণ চট্টোপাধ্যায়'],
  ['h4tp-8wzc', 'H4TP8WZC'],
  ['  ', 'Meera Nair'],
])('"%s" finds "%s"', (query, text) => {
  expect(matchesSearch(query, text)).toBe(true);
});

test.each([
  ['sofia nair', 'Sofia Álvarez'],
  ['.*', 'Sofia Álvarez'],
])('"%s" does not find "%s"', (query, text) => {
  expect(matchesSearch(query, text)).toBe(false);
});
