import { normalizeSearchText } from './text';

/** Whether every word of `query` occurs in one of `texts`. Hyphens separate words, as spaces do. */
export function matchesSearch(query, ...texts) {
  const searchedText = normalizeSearchText(texts.join(' '));
  const words = normalizeSearchText(query).split(/[\s-]+/);
  return words.every((word) => searchedText.includes(word));
}
