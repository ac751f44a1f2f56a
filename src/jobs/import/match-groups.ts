import PQueue from "p-queue";

import type { MatchedGroup, RowGroup } from "@/core/imports/matching/row-group";

import type { StepContext } from "./import-context";
import { matchGroup } from "./match-group";
import { createYieldControl } from "./yield-control";

const CONCURRENT_GROUP_COUNT = 4;

/** After this many, the catalog counts as unreachable and the remaining groups send no request. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 8;

/** Resolves to one result per group, in order. Rejects if `context.signal` aborts. */
export function matchGroups(
  context: StepContext,
  groups: RowGroup[],
  onGroupMatched: (group: MatchedGroup) => void,
): Promise<MatchedGroup[]> {
  const yieldControl = createYieldControl(context.signal);
  const queue = new PQueue({ concurrency: CONCURRENT_GROUP_COUNT });
  let consecutiveFailureCount = 0;

  async function matchQueuedGroup(group: RowGroup): Promise<MatchedGroup> {
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
      return { ...group, match: { status: "failed" } };
    }
    // Cached look-ups resolve without reaching the event loop.
    await yieldControl();
    const matchedGroup = await matchGroup(context, group);
    consecutiveFailureCount =
      matchedGroup.match.status === "failed" ? consecutiveFailureCount + 1 : 0;
    onGroupMatched(matchedGroup);
    return matchedGroup;
  }

  return queue
    .addAll(
      groups.map((group) => () => matchQueuedGroup(group)),
      { throwOnTimeout: true },
    )
    .finally(() => queue.clear());
}
