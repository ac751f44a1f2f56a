import { useDebounce } from "use-debounce";

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;

/** Returns the query to send for `text` once typing pauses, or null while `text` is too short. */
export function useSearchQuery(text: string): string | null {
  const query = text.trim().length >= MIN_QUERY_LENGTH ? text.trim() : null;
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  return query === null ? null : debouncedQuery;
}
