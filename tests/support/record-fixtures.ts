import { range } from "es-toolkit";

import type { RecordChange } from "@/core/records/record";
import { createMarkChange } from "@/core/records/record-changes";
import type { CloudRecord, CloudStore } from "@/sync/cloud-store";

/** Returns the changes that mark episodes 1 to `episodeCount` of season 1. */
export function createMarkChanges(tmdbId: number, episodeCount: number): RecordChange[] {
  return range(1, episodeCount + 1).map((episode) =>
    createMarkChange({ tmdbId, season: 1, episode, episodeId: null, watchedAt: null }),
  );
}

export async function readCloudRecords(cloud: CloudStore): Promise<CloudRecord[]> {
  const records: CloudRecord[] = [];
  let changeToken: string | null = null;
  for (;;) {
    const page = await cloud.pull(changeToken);
    if ("error" in page) throw new Error(`pull failed with code ${page.error.code}`);
    records.push(...page.records);
    if (!page.moreComing) return records;
    changeToken = page.changeToken;
  }
}
