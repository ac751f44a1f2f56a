/** Resolves after the event loop has run. Rejects if the work has been cancelled. */
export type YieldControl = () => Promise<void>;

const CHUNK_ROW_COUNT = 250;

/**
 * Calls `visit` for each item, and yields after about `CHUNK_ROW_COUNT` rows so that the screen
 * stays responsive. `getRowCount` is for items that stand for several rows.
 */
export async function forEachInChunks<Item>(
  items: Iterable<Item>,
  yieldControl: YieldControl,
  visit: (item: Item, index: number) => void,
  getRowCount: (item: Item, index: number) => number = () => 1,
): Promise<void> {
  let index = 0;
  let rowCount = 0;
  for (const item of items) {
    visit(item, index);
    rowCount += getRowCount(item, index);
    index += 1;
    if (rowCount >= CHUNK_ROW_COUNT) {
      rowCount = 0;
      await yieldControl();
    }
  }
}
