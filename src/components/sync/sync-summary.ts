import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import type { IconName } from "@/components/ui/icon";
import type { Timestamp } from "@/core/dates/calendar-date";
import { MINUTE_MS } from "@/core/dates/durations";
import { formatTime } from "@/lib/format-date";
import { formatCount, formatNumber, joinMetadata } from "@/lib/format-text";
import type { SyncActivity, SyncProblem, SyncStatus } from "@/sync/sync-status";

import { SYNC_PROBLEM_TEXT } from "./sync-problem-text";

/** The content of the status card. */
export interface SyncSummary {
  severity: "success" | "neutral" | "warning";
  icon: IconName;
  title: string;
  subtitle: string;
  advice?: string;
  /** The number of queued changes and the time of the next retry. */
  queueText?: string;
  isTransferring?: boolean;
  progress?: { value: number; total: number };
}

export const LOCAL_ONLY_SUMMARY: SyncSummary = {
  severity: "neutral",
  icon: "mobile",
  title: "Stored on this device",
  subtitle: "Use Export to keep a copy of your library.",
};

function formatLastSync(lastSyncAt: Timestamp | null, now: Timestamp): string {
  if (lastSyncAt === null) return "Not synced yet";
  if (now - lastSyncAt < MINUTE_MS) return "Last sync just now";
  return `Last sync ${formatDistanceStrict(lastSyncAt, now, { roundingMethod: "floor" })} ago`;
}

function formatPendingCount(pendingCount: number): string {
  return `${formatCount(pendingCount, "change")} waiting`;
}

function formatQueue(problem: SyncProblem, pendingCount: number): string | undefined {
  const queueText = joinMetadata(
    pendingCount > 0 && formatPendingCount(pendingCount),
    "retryAt" in problem && `Next try at ${formatTime(problem.retryAt)}`,
  );
  return queueText === "" ? undefined : queueText;
}

function summarizeActivity(activity: SyncActivity): SyncSummary {
  if (activity.phase === "pull") {
    const subtitle = `${formatCount(activity.recordCount, "change")} received`;
    return { severity: "neutral", icon: "cloud_download", title: "Downloading", subtitle };
  }
  const { recordCount, totalCount } = activity;
  return {
    severity: "neutral",
    icon: "cloud_upload",
    title: "Uploading",
    subtitle: `${formatNumber(recordCount)} of ${formatCount(totalCount, "change")}`,
    progress: { value: recordCount, total: totalCount },
  };
}

/** Reports success only when there is no problem and no change is waiting. */
export function summarizeSyncStatus(status: SyncStatus, now: Timestamp): SyncSummary {
  const { problem, activity, pendingCount, lastSyncAt } = status;
  // `recordCount` stays 0 in a run of one page or batch, so routine polls do not change the card.
  // A longer transfer takes precedence over `problem`, which is the result of the previous run.
  if (activity && activity.recordCount > 0) {
    return { ...summarizeActivity(activity), isTransferring: true };
  }

  const subtitle = formatLastSync(lastSyncAt, now);
  if (problem) {
    const { icon, title, advice } = SYNC_PROBLEM_TEXT[problem.kind];
    const queueText = formatQueue(problem, pendingCount);
    return { severity: "warning", icon, title, subtitle, advice, queueText };
  }
  if (pendingCount > 0) {
    const title = formatPendingCount(pendingCount);
    return { severity: "neutral", icon: "cloud_upload", title, subtitle };
  }
  if (lastSyncAt === null) {
    return { severity: "neutral", icon: "cloud", title: "Checking iCloud", subtitle };
  }
  return { severity: "success", icon: "cloud_done", title: "Synced with iCloud", subtitle };
}
