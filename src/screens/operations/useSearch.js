import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/** Returns the `text` of a search field, and the `search` to send once typing pauses. */
export function useSearch() {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim()) || undefined;
  return { text, setText, search };
}
