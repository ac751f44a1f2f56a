import { delay } from "es-toolkit";

import type {
  CloudError,
  CloudRecord,
  CloudStatus,
  CloudStore,
  PullResult,
  PushResult,
} from "@/sync/cloud-store";

import { FakeZone } from "./fake-zone";

export const CLOUD_CONDITIONS = [
  "available",
  "signedOut",
  "unavailable",
  "offline",
  "quotaFull",
  "refused",
  "slow",
] as const;
export type CloudCondition = (typeof CLOUD_CONDITIONS)[number];

const DEFAULT_ACCOUNT_ID = "account-1";
const DEFAULT_PAGE_SIZE = 200;
const MAX_RECORDS_PER_PUSH = 400;
const SLOW_RESPONSE_MS = 4000;

type ErrorCodes = Partial<Record<CloudCondition, CloudError["code"]>>;

const PULL_ERROR_CODES: ErrorCodes = {
  signedOut: "notAuthenticated",
  unavailable: "other",
  offline: "other",
};
const PUSH_ERROR_CODES: ErrorCodes = {
  ...PULL_ERROR_CODES,
  quotaFull: "quotaExceeded",
  refused: "other",
};

/** One device's connection to an in-memory iCloud. */
export interface FakeCloud extends CloudStore {
  getCondition(): CloudCondition;
  setCondition(condition: CloudCondition): void;
  getAccountId(): string;
  setAccountId(accountId: string): void;
  /** Simulates the user deleting the app's data in the current account's iCloud settings. */
  deleteZone(): void;
  /** Drops every account's zone, and restores this connection's condition and account. */
  reset(): void;
  /** Returns another connection to the same server, with its own condition and account. */
  connectDevice(): FakeCloud;
}

type ZonesByAccountId = Map<string, FakeZone | "userDeletedZone">;

function connectToZones(zones: ZonesByAccountId, pageSize: number): FakeCloud {
  let condition: CloudCondition = "available";
  let accountId = DEFAULT_ACCOUNT_ID;

  function getStatus(): CloudStatus {
    if (condition === "signedOut" || condition === "unavailable") return { state: condition };
    return { state: "available", accountId };
  }

  function pullPage(changeToken: string | null): PullResult {
    const code = PULL_ERROR_CODES[condition];
    if (code) return { error: { code } };
    if (changeToken === null && !(zones.get(accountId) instanceof FakeZone)) {
      zones.set(accountId, new FakeZone());
    }
    const zone = zones.get(accountId) ?? "zoneNotFound";
    if (typeof zone === "string") return { error: { code: zone } };
    return zone.getChanges(changeToken, pageSize);
  }

  function pushRecords(records: CloudRecord[]): PushResult {
    const code =
      records.length > MAX_RECORDS_PER_PUSH ? "limitExceeded" : PUSH_ERROR_CODES[condition];
    if (code) return { records: [], errors: [{ code }] };
    const zone = zones.get(accountId) ?? "zoneNotFound";
    if (typeof zone === "string") return { records: [], errors: [{ code: zone }] };
    return { records: records.map((record) => zone.saveRecord(record)), errors: [] };
  }

  async function sendResponse<Result>(result: Result): Promise<Result> {
    if (condition === "slow") await delay(SLOW_RESPONSE_MS);
    return result;
  }

  return {
    status: () => Promise.resolve(getStatus()),
    pull: (changeToken) => sendResponse(pullPage(changeToken)),
    push: (records) => sendResponse(pushRecords(records)),
    getCondition: () => condition,
    setCondition(nextCondition) {
      condition = nextCondition;
    },
    getAccountId: () => accountId,
    setAccountId(nextAccountId) {
      accountId = nextAccountId;
    },
    deleteZone() {
      zones.set(accountId, "userDeletedZone");
    },
    reset() {
      zones.clear();
      condition = "available";
      accountId = DEFAULT_ACCOUNT_ID;
    },
    connectDevice: () => connectToZones(zones, pageSize),
  };
}

/** Creates an empty server and returns a connection to it. */
export function createFakeCloud({ pageSize = DEFAULT_PAGE_SIZE } = {}): FakeCloud {
  return connectToZones(new Map(), pageSize);
}
