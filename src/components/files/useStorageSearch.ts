import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { StorageFilter } from '../../queries/storage';

const SEARCH_DEBOUNCE_MS = 200;

interface StorageSearch {
  text: string;
  setText(text: string): void;
  /** Undefined while there is nothing to search for. */
  filter: StorageFilter | undefined;
}

export function useStorageSearch(): StorageSearch {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return { text, setText, filter: text && query ? { view: 'search', query } : undefined };
}
