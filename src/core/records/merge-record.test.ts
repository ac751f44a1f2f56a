import { mergeRecord } from "./merge-record";
import type { SyncRecord } from "./record";

function createRegionRecord(value: string, modifiedAt: number): SyncRecord {
  return { recordType: "setting", name: "region", value, modifiedAt, deleted: false };
}

const LOCAL = { record: createRegionRecord("GB", 20), changeTag: "old", isPending: true };

test("a newer local record stays pending and takes the server's tag", () => {
  const merged = mergeRecord({ record: createRegionRecord("DE", 19), changeTag: "new" }, LOCAL);

  expect(merged).toMatchObject({ record: { value: "GB" }, changeTag: "new", isPending: true });
});

test("a newer server record replaces a pending one", () => {
  const merged = mergeRecord({ record: createRegionRecord("DE", 21), changeTag: "new" }, LOCAL);

  expect(merged).toMatchObject({ record: { value: "DE" }, changeTag: "new", isPending: false });
});

test("the server wins a tie", () => {
  const merged = mergeRecord({ record: createRegionRecord("DE", 20), changeTag: "new" }, LOCAL);

  expect(merged).toMatchObject({ record: { value: "DE" }, isPending: false });
});

test("an uploaded record is queued again if the server holds an older one", () => {
  const server = { record: createRegionRecord("DE", 19), changeTag: "new" };

  expect(mergeRecord(server, { ...LOCAL, isPending: false }).isPending).toBe(true);
});
