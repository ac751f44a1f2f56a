import { partition } from "es-toolkit";
import { atom } from "jotai/vanilla";

import type { RecordRef } from "@/core/records/record";
import type { AppStore } from "@/store/app-store";
import { publishRecordsAtom } from "@/store/library-state";

/** The item and rating records that are stored and not yet published. Null unless deferring. */
const deferredRefsAtom = atom<RecordRef[][] | null>(null);

export function publishRecords(store: AppStore, refs: RecordRef[]): void {
  const deferredRefs = store.get(deferredRefsAtom);
  if (deferredRefs === null) return store.set(publishRecordsAtom, refs);

  // Marks are never deferred: progress computed from outdated marks would be cached in storage.
  const [itemRefs, otherRefs] = partition(
    refs,
    ({ recordType }) => recordType === "item" || recordType === "rating",
  );
  store.set(deferredRefsAtom, [...deferredRefs, itemRefs]);
  store.set(publishRecordsAtom, otherRefs);
}

/**
 * Runs `writeBatches` and updates the library's items once, when it has ended. Otherwise every
 * mounted list would sort and render again after each batch.
 */
export async function deferItemUpdates<Result>(
  store: AppStore,
  writeBatches: () => Promise<Result>,
): Promise<Result> {
  store.set(deferredRefsAtom, (refs) => refs ?? []);
  try {
    return await writeBatches();
  } finally {
    const deferredRefs = store.get(deferredRefsAtom) ?? [];
    store.set(deferredRefsAtom, null);
    store.set(publishRecordsAtom, deferredRefs.flat());
  }
}
