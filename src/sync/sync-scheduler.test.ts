import { START_TIME, TestDevice } from "#tests/support/test-device";
import { ARRIVAL, HEAT } from "#tests/support/title-fixtures";
import { MINUTE_MS, SECOND_MS } from "@/core/dates/durations";
import { addTitle } from "@/store/library-actions";

import { syncNow, waitForCompletePull } from "./sync-actions";
import { startSyncScheduler, type SyncScheduler } from "./sync-scheduler";
import { type SyncStatus, syncStatusAtom } from "./sync-status";

let phone: TestDevice;
let scheduler: SyncScheduler;

/** Advances the timers and the device's clock together. */
async function advanceSeconds(seconds: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
  for (let second = 0; second < seconds; second += 1) {
    phone.now += SECOND_MS;
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
}

async function addHeatOnAnotherDevice(): Promise<void> {
  const tablet = new TestDevice(phone.cloud);
  addTitle(tablet.store, HEAT, "watched");
  await tablet.sync();
}

/** Adds a title and waits until its first upload has been attempted, one second later. */
async function addArrival(): Promise<void> {
  addTitle(phone.store, ARRIVAL, "watchlist");
  await advanceSeconds(1);
}

function getStatus(): SyncStatus {
  return phone.store.get(syncStatusAtom);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new TestDevice();
  scheduler = startSyncScheduler(phone.store, phone.cloud);
  await advanceSeconds(0);
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

describe("triggers", () => {
  test("syncs on launch", () => {
    expect(getStatus()).toEqual({
      problem: null,
      activity: null,
      pendingCount: 0,
      lastSyncAt: START_TIME,
    });
  });

  test("uploads edits made within one second in one request", async () => {
    const push = jest.spyOn(phone.cloud, "push");
    addTitle(phone.store, HEAT, "watched");

    await addArrival();

    expect(push.mock.calls.map(([records]) => records.length)).toEqual([2]);
  });

  test("pulls every 30 seconds in the foreground", async () => {
    const pull = jest.spyOn(phone.cloud, "pull");

    await advanceSeconds(90);

    expect(pull).toHaveBeenCalledTimes(3);
  });

  test("does not poll in the background", async () => {
    const pull = jest.spyOn(phone.cloud, "pull");

    scheduler.setForeground(false);
    await advanceSeconds(90);

    expect(pull).not.toHaveBeenCalled();
  });

  test("syncs on returning to the foreground", async () => {
    scheduler.setForeground(false);
    await addHeatOnAnotherDevice();

    scheduler.setForeground(true);
    await advanceSeconds(0);

    expect(phone.getTitles()).toEqual(["Heat"]);
  });

  test("uploads a waiting edit on entering the background", async () => {
    addTitle(phone.store, ARRIVAL, "watchlist");

    scheduler.setForeground(false);
    await advanceSeconds(0);

    expect(getStatus().pendingCount).toBe(0);
  });

  test("keeps edits queued while offline", async () => {
    scheduler.setOnline(false);

    await addArrival();
    await advanceSeconds(60);

    expect(getStatus()).toMatchObject({ problem: { kind: "offline" }, pendingCount: 1 });
  });

  test("syncs on reconnect", async () => {
    scheduler.setOnline(false);
    await addArrival();

    scheduler.setOnline(true);
    await advanceSeconds(0);

    expect(getStatus()).toMatchObject({ problem: null, pendingCount: 0 });
  });

  test("starts no second run while one is running", async () => {
    phone.cloud.setCondition("slow");
    const pull = jest.spyOn(phone.cloud, "pull");

    await addArrival();
    await addArrival();
    void syncNow(phone.store);
    await advanceSeconds(1);

    expect(pull).toHaveBeenCalledTimes(1);
  });

  test("stop discards the running request and leaves no timer", async () => {
    await addHeatOnAnotherDevice();
    phone.cloud.setCondition("slow");
    await advanceSeconds(30);

    scheduler.stop();
    await advanceSeconds(10);

    expect(phone.getTitles()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("failing uploads", () => {
  test.each([
    ["quotaFull", "quotaExceeded"],
    ["refused", "pushFailed"],
  ] as const)("%s keeps the queue and reports %s with the retry time", async (condition, kind) => {
    phone.cloud.setCondition(condition);

    await addArrival();

    expect(getStatus()).toMatchObject({
      problem: { kind, retryAt: START_TIME + 31 * SECOND_MS },
      pendingCount: 1,
    });
  });

  test("retry after 30 seconds, doubling to 30 minutes", async () => {
    const delaysInMinutes: number[] = [];
    phone.cloud.setCondition("quotaFull");
    await addArrival();
    let lastAttemptAt = jest.now();
    jest.spyOn(phone.cloud, "push").mockImplementation(async () => {
      delaysInMinutes.push((jest.now() - lastAttemptAt) / MINUTE_MS);
      lastAttemptAt = jest.now();
      return { records: [], errors: [{ code: "quotaExceeded" }] };
    });

    await jest.advanceTimersByTimeAsync(100 * MINUTE_MS);

    expect(delaysInMinutes).toEqual([0.5, 1, 2, 4, 8, 16, 30, 30]);
  });

  test("start from 30 seconds again after a success", async () => {
    phone.cloud.setCondition("refused");
    await addArrival();
    phone.cloud.setCondition("available");
    await advanceSeconds(30);

    phone.cloud.setCondition("refused");
    await addArrival();

    expect(getStatus().problem).toEqual({
      kind: "pushFailed",
      retryAt: phone.now + 30 * SECOND_MS,
    });
  });

  test("do not stop pulls", async () => {
    phone.cloud.setCondition("quotaFull");
    await addArrival();
    await addHeatOnAnotherDevice();

    await advanceSeconds(29);

    expect(phone.getTitles()).toEqual(["Arrival", "Heat"]);
  });

  test("stay reported after a successful pull", async () => {
    phone.cloud.setCondition("quotaFull");
    await addArrival();

    await advanceSeconds(29);

    expect(getStatus()).toMatchObject({
      problem: { kind: "quotaExceeded" },
      lastSyncAt: START_TIME,
    });
  });

  test("are retried at once by syncNow", async () => {
    phone.cloud.setCondition("quotaFull");
    await addArrival();
    phone.cloud.setCondition("available");

    await syncNow(phone.store);

    expect(getStatus()).toMatchObject({ problem: null, pendingCount: 0 });
  });

  test("wait for the server's retryAfterSeconds, even on syncNow", async () => {
    jest
      .spyOn(phone.cloud, "push")
      .mockResolvedValueOnce({ records: [], errors: [{ code: "other", retryAfterSeconds: 100 }] });
    await addArrival();

    await advanceSeconds(99);
    await syncNow(phone.store);
    expect(getStatus().pendingCount).toBe(1);

    await advanceSeconds(1);
    expect(getStatus().pendingCount).toBe(0);
  });

  test("are forgotten when the account changes", async () => {
    phone.cloud.setCondition("quotaFull");
    await addArrival();
    phone.cloud.setAccountId("account-2");

    await advanceSeconds(29);

    expect(getStatus()).toMatchObject({ problem: null, pendingCount: 0 });
  });
});

describe("status", () => {
  test.each(["signedOut", "unavailable"] as const)("reports %s", async (condition) => {
    phone.cloud.setCondition(condition);

    await advanceSeconds(30);

    expect(getStatus().problem).toEqual({ kind: condition });
  });

  test("reports a zone that the user deleted", async () => {
    phone.cloud.deleteZone();

    await advanceSeconds(30);

    expect(getStatus().problem).toEqual({ kind: "zoneDeleted" });
  });

  test("asks for an update after a payload of a newer version", async () => {
    await phone.cloud.push([{ id: "note-1", payload: '{"schemaVersion":2}', changeTag: null }]);

    await advanceSeconds(30);

    expect(getStatus().problem).toEqual({ kind: "updateRequired" });
  });

  test("reports a pull as failed after 60 seconds without a response", async () => {
    jest.spyOn(phone.cloud, "pull").mockReturnValueOnce(new Promise(() => {}));
    void syncNow(phone.store);

    await advanceSeconds(59);
    expect(getStatus()).toMatchObject({ problem: null, activity: { phase: "pull" } });

    await advanceSeconds(1);
    expect(getStatus()).toMatchObject({ problem: { kind: "pullFailed" }, activity: null });
  });

  test("recovers 30 seconds after a rejected request", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest.spyOn(phone.cloud, "status").mockRejectedValueOnce(new Error("Native call failed"));
    await addArrival();
    expect(getStatus().problem?.kind).toBe("pullFailed");

    await advanceSeconds(30);
    expect(getStatus()).toMatchObject({ problem: null, pendingCount: 0 });
  });
});

describe("waitForCompletePull", () => {
  test("resolves to true with the other device's changes, without waiting for the push", async () => {
    await addHeatOnAnotherDevice();
    addTitle(phone.store, ARRIVAL, "watchlist");
    jest.spyOn(phone.cloud, "push").mockReturnValue(new Promise(() => {}));

    expect(await waitForCompletePull(phone.store)).toBe(true);
    expect(phone.getTitles()).toEqual(["Arrival", "Heat"]);
  });

  test.each([
    ["signedOut", true],
    ["quotaFull", true],
    ["offline", false],
    ["unavailable", false],
  ] as const)("while %s resolves to %s", async (condition, expectedResult) => {
    phone.cloud.setCondition(condition);

    expect(await waitForCompletePull(phone.store)).toBe(expectedResult);
  });

  test("resolves to true on a platform without iCloud", async () => {
    expect(await waitForCompletePull(new TestDevice().store)).toBe(true);
  });
});
