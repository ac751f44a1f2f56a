import type { SyncStatus } from "@/sync/sync-status";

import { summarizeSyncStatus } from "./sync-summary";

const NOW = new Date(2026, 0, 15, 9, 30).getTime();

function summarizeStatus(overrides: Partial<SyncStatus>) {
  const status = { problem: null, activity: null, pendingCount: 0, lastSyncAt: NOW };
  return summarizeSyncStatus({ ...status, ...overrides }, NOW);
}

test.each([
  [59_000, "Last sync just now"],
  [60_000, "Last sync 1 minute ago"],
  [7_200_000, "Last sync 2 hours ago"],
  [259_200_000, "Last sync 3 days ago"],
])("describes a sync %i ms ago as %p", (elapsedMs, expected) => {
  expect(summarizeStatus({ lastSyncAt: NOW - elapsedMs }).subtitle).toBe(expected);
});

test("describes a sync that is ahead of the clock as just now", () => {
  expect(summarizeStatus({ lastSyncAt: NOW + 90_000 }).subtitle).toBe("Last sync just now");
});

test("keeps reporting success during a routine poll", () => {
  expect(summarizeStatus({ activity: { phase: "pull", recordCount: 0 } }).severity).toBe("success");
});

test("does not report success before the first sync", () => {
  expect(summarizeStatus({ lastSyncAt: null })).toMatchObject({
    severity: "neutral",
    subtitle: "Not synced yet",
  });
});

test("does not report success while a change is pending", () => {
  expect(summarizeStatus({ pendingCount: 1 })).toMatchObject({
    severity: "neutral",
    title: "1 change waiting",
  });
});

test("counts the received records of a large pull", () => {
  expect(summarizeStatus({ activity: { phase: "pull", recordCount: 400 } })).toMatchObject({
    title: "Downloading",
    subtitle: "400 changes received",
  });
});

test("keeps reporting a problem while its retry is running", () => {
  const summary = summarizeStatus({
    problem: { kind: "quotaExceeded", retryAt: NOW },
    activity: { phase: "push", recordCount: 0, totalCount: 3 },
  });
  expect(summary).toMatchObject({ severity: "warning", title: "iCloud storage is full" });
});

test("replaces an upload problem with progress once its retry has uploaded a batch", () => {
  const summary = summarizeStatus({
    problem: { kind: "quotaExceeded", retryAt: NOW },
    activity: { phase: "push", recordCount: 100, totalCount: 900 },
  });
  expect(summary).toMatchObject({ title: "Uploading", progress: { value: 100, total: 900 } });
});

test("replaces the signed-out problem with progress during the first pull after sign-in", () => {
  const summary = summarizeStatus({
    problem: { kind: "signedOut" },
    activity: { phase: "pull", recordCount: 200 },
  });
  expect(summary.title).toBe("Downloading");
});

test("gives the time of the next retry", () => {
  const summary = summarizeStatus({ problem: { kind: "pullFailed", retryAt: NOW + 120_000 } });
  expect(summary.queueText).toMatch(/^Next try at 9:32/);
});
