import { attempt } from "es-toolkit";

import type { CatalogClient } from "@/catalog/catalog-client";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/core/dates/durations";
import type { LibraryItem } from "@/core/library/library-item";
import { getItemsToRefresh } from "@/core/titles/metadata-schedule";
import { getTitleKey, type TitleKey } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import { environmentAtom, todayAtom } from "@/store/environment";
import { showProgressByIdAtom } from "@/store/episodes/show-progress-atoms";
import { libraryItemsAtom, settingsAtom } from "@/store/library-atoms";
import { pruneTitleMetadata, saveTitleMetadata } from "@/store/metadata/save-title-metadata";
import { titleMetadataLookupAtom } from "@/store/metadata/title-metadata-atoms";

import { fetchItemMetadata } from "./fetch-title-metadata";

/** Titles are saved together, so lists are recomputed once per batch. */
const BATCH_SIZE = 16;
const BATCH_DELAY_MS = 500;
/** Added per failed title, so that an outage slows the job to about one batch a minute. */
const FAILURE_DELAY_MS = 4 * SECOND_MS;
/** How often failed titles are retried and the library is checked for outdated metadata. */
const RESCAN_INTERVAL_MS = 15 * MINUTE_MS;
/** A title outside the library keeps newer metadata, which an open Episode Tracker may be showing. */
const UNUSED_METADATA_RETENTION_MS = DAY_MS;

function getDueItems(store: AppStore): LibraryItem[] {
  const getMetadata = store.get(titleMetadataLookupAtom);
  const progressById = store.get(showProgressByIdAtom);
  const candidates = [...store.get(libraryItemsAtom).values()].map((item) => ({
    item,
    metadata: getMetadata(item.key),
    progress: item.mediaType === "tv" ? (progressById.get(item.tmdbId) ?? null) : null,
  }));
  const now = store.get(environmentAtom).getCurrentTime();
  return getItemsToRefresh(candidates, store.get(settingsAtom).region, now);
}

/** Fetches and saves the metadata of `items`. Returns the items that failed. */
async function refreshItems(
  store: AppStore,
  client: CatalogClient,
  items: LibraryItem[],
  signal: AbortSignal,
): Promise<LibraryItem[]> {
  const results = await Promise.allSettled(
    items.map((item) => fetchItemMetadata(store, client, item, { priority: "background", signal })),
  );
  // The library can be deleted, or another account's opened, while the requests run.
  const updates = results
    .flatMap((result) => (result.status === "fulfilled" ? result.value : []))
    .filter(({ title }) => store.get(libraryItemsAtom).has(getTitleKey(title)));
  const [storageError] = attempt(() => saveTitleMetadata(store, updates));
  return storageError
    ? items
    : items.filter((_item, index) => results[index]?.status === "rejected");
}

/**
 * Keeps the metadata and episode lists of every library title current, until the returned function
 * is called. Run it while the app is online and in the foreground.
 */
export function startMetadataJob(store: AppStore, client: CatalogClient): () => void {
  const controller = new AbortController();
  const failedKeys = new Set<TitleKey>();
  /** Null if the library must be scanned before the next batch. */
  let queue: LibraryItem[] | null = null;
  /** Set from when a batch is scheduled until it has finished. */
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBatch(delayMs: number): void {
    if (!controller.signal.aborted) batchTimer ??= setTimeout(() => void runBatch(), delayMs);
  }

  function requestScan(): void {
    queue = null;
    scheduleBatch(BATCH_DELAY_MS);
  }

  async function runBatch(): Promise<void> {
    queue ??= getDueItems(store).filter((item) => !failedKeys.has(item.key));
    const items = queue.splice(0, BATCH_SIZE);
    if (items.length === 0) {
      batchTimer = undefined;
      return;
    }
    const failedItems = await refreshItems(store, client, items, controller.signal);
    for (const item of failedItems) failedKeys.add(item.key);
    batchTimer = undefined;
    scheduleBatch(BATCH_DELAY_MS + failedItems.length * FAILURE_DELAY_MS);
  }

  attempt(() => pruneTitleMetadata(store, { minAgeMs: UNUSED_METADATA_RETENTION_MS }));
  requestScan();
  const unsubscribers = [libraryItemsAtom, settingsAtom, todayAtom].map((inputAtom) =>
    store.sub(inputAtom, requestScan),
  );
  const rescanTimer = setInterval(() => {
    failedKeys.clear();
    requestScan();
  }, RESCAN_INTERVAL_MS);

  return () => {
    controller.abort();
    clearTimeout(batchTimer);
    clearInterval(rescanTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
