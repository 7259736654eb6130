/** Returns "1 ticket" or "2 tickets". */
export function pluralize(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one label for screen readers. */
export function joinSpokenParts(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** Returns "3, 4 and 5", or "3, 4, 5 and 2 more" past `maxCount` items. */
export function joinList(items, maxCount = 6) {
  const hiddenCount = items.length - maxCount;
  const parts = hiddenCount > 0 ? [...items.slice(0, maxCount), `${hiddenCount} more`] : items;
  if (parts.length < 2) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;
}

// Letters whose stroke or ligature is not a combining mark, so that NFKD leaves them alone.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Lowers the case and removes accents, so that "alvarez" finds "Álvarez". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export function escapeHtml(value) {
  return String(value).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}
