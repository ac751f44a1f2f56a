/** `items` can hold cached values while `isLoading` is true or `error` is set. */
export interface FeedList<Item> {
  items: Item[];
  isLoading: boolean;
  error: Error | null;
}

/** True if `list` has items, or may have some once it has loaded. */
export function canShowItems(list: FeedList<unknown>): boolean {
  return list.items.length > 0 || list.isLoading;
}
