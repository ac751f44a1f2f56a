import { TimeoutError, withTimeout } from "es-toolkit";

import { SECOND_MS } from "@/core/dates/durations";

import type { CloudStore } from "./cloud-store";
import { SyncError } from "./sync-error";

/** An offline CloudKit request can stay unanswered indefinitely. */
const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

/** The cloud store bound to one account. A request rejects if the account is no longer current. */
export interface CloudSession extends Pick<CloudStore, "pull" | "push"> {
  accountId: string;
}

async function sendWithTimeout<Result>(send: () => Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(send, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw error instanceof TimeoutError ? new SyncError("timeout") : error;
  }
}

/** Rejects if no account is available. Aborting `signal` ends the session at its next response. */
export async function openCloudSession(
  cloudStore: CloudStore,
  signal?: AbortSignal,
): Promise<CloudSession> {
  async function getAccountId(): Promise<string> {
    const status = await sendWithTimeout(() => cloudStore.status());
    if (signal?.aborted) throw new SyncError("interrupted");
    if (status.state === "available") return status.accountId;
    throw new SyncError(status.state === "signedOut" ? "notAuthenticated" : "accountUnavailable");
  }

  const accountId = await getAccountId();

  async function verifyAccount(): Promise<void> {
    if ((await getAccountId()) !== accountId) throw new SyncError("interrupted");
  }

  return {
    accountId,
    async pull(changeToken) {
      const result = await sendWithTimeout(() => cloudStore.pull(changeToken));
      await verifyAccount();
      return result;
    },
    async push(records) {
      await verifyAccount();
      const result = await sendWithTimeout(() => cloudStore.push(records));
      await verifyAccount();
      return result;
    },
  };
}
