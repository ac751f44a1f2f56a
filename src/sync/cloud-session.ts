import { SECOND_MS } from "@/core/dates/durations";

import type { CloudStore } from "./cloud-store";
import { SyncError } from "./sync-error";

/** An offline CloudKit request can stay unanswered indefinitely. */
const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

/** The cloud store bound to one account. A request rejects if the account is no longer current. */
export interface CloudSession extends Pick<CloudStore, "pull" | "push"> {
  accountId: string;
}

function withTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new SyncError("timeout")), REQUEST_TIMEOUT_MS);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Rejects if no account is available. Aborting `signal` ends the session at its next response. */
export async function openCloudSession(
  cloudStore: CloudStore,
  signal?: AbortSignal,
): Promise<CloudSession> {
  async function getAccountId(): Promise<string> {
    const status = await withTimeout(cloudStore.status());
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
      const result = await withTimeout(cloudStore.pull(changeToken));
      await verifyAccount();
      return result;
    },
    async push(records) {
      await verifyAccount();
      const result = await withTimeout(cloudStore.push(records));
      await verifyAccount();
      return result;
    },
  };
}
