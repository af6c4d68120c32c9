import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 250;

/** Returns the `search` filter for typed text, once typing pauses. Clearing applies at once. */
export function useSearchFilter(searchText: string): string | undefined {
  const trimmedText = searchText.trim();
  const [debouncedText] = useDebounce(trimmedText, SEARCH_DELAY_MS);

  return trimmedText && debouncedText ? debouncedText : undefined;
}
