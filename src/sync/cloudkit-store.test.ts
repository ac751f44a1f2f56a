import { ZodError } from "zod";

import { createCloudKitStore } from "./cloudkit-store";

const RECORD = { id: "70523-1-1", payload: "{}", changeTag: "k3" };
const PAGE = { records: [RECORD], changeToken: "dG9rZW4=", moreComing: true };

/** Returns an adapter whose native functions all resolve to `nativeResult`. */
function createStore(nativeResult: unknown) {
  const nativeStore = {
    pull: jest.fn().mockResolvedValue(nativeResult),
    push: jest.fn().mockResolvedValue(nativeResult),
    status: jest.fn().mockResolvedValue(nativeResult),
  };
  return { nativeStore, store: createCloudKitStore(nativeStore) };
}

describe("pull", () => {
  test.each([null, "dG9rZW4="])(
    "passes the change token %p to the native module",
    async (changeToken) => {
      const { nativeStore, store } = createStore(PAGE);
      await store.pull(changeToken);
      expect(nativeStore.pull).toHaveBeenCalledWith(changeToken);
    },
  );

  test("returns a page unchanged", async () => {
    const { store } = createStore(PAGE);
    expect(await store.pull(null)).toEqual(PAGE);
  });

  test("reads an omitted change tag as null", async () => {
    const { store } = createStore({ ...PAGE, records: [{ id: "70523-1-1", payload: "{}" }] });
    expect(await store.pull(null)).toMatchObject({ records: [{ changeTag: null }] });
  });

  test("accepts an empty payload, so that one invalid record does not fail its page", async () => {
    const { store } = createStore({ ...PAGE, records: [{ ...RECORD, payload: "" }] });
    expect(await store.pull(null)).toMatchObject({ records: [{ payload: "" }] });
  });

  test("returns an error with its retry delay", async () => {
    const { store } = createStore({ error: { code: "other", retryAfterSeconds: 12.5 } });
    expect(await store.pull(null)).toEqual({ error: { code: "other", retryAfterSeconds: 12.5 } });
  });

  test.each([
    ["a page without a change token", { records: [], moreComing: false }],
    ["a record without an id", { ...PAGE, records: [{ payload: "{}" }] }],
    ["an unknown error code", { error: { code: "zoneBusy" } }],
  ])("rejects %s", async (_description, nativeResult) => {
    const { store } = createStore(nativeResult);
    await expect(store.pull(null)).rejects.toBeInstanceOf(ZodError);
  });
});

describe("push", () => {
  test("passes the records to the native module", async () => {
    const { nativeStore, store } = createStore({ records: [], errors: [] });
    await store.push([RECORD]);
    expect(nativeStore.push).toHaveBeenCalledWith([RECORD]);
  });

  test("returns both the saved records and the errors of a partial failure", async () => {
    const partialFailure = { records: [RECORD], errors: [{ code: "quotaExceeded" }] };
    const { store } = createStore(partialFailure);
    expect(await store.push([RECORD])).toEqual(partialFailure);
  });

  test("rejects a result without an errors array", async () => {
    const { store } = createStore({ records: [RECORD] });
    await expect(store.push([RECORD])).rejects.toBeInstanceOf(ZodError);
  });
});

describe("status", () => {
  test.each([
    { state: "available", accountId: "_4f2a" },
    { state: "signedOut" },
    { state: "unavailable" },
  ])("returns the state $state", async (status) => {
    const { store } = createStore(status);
    expect(await store.status()).toEqual(status);
  });

  test("rejects an empty account id, which would open another library", async () => {
    const { store } = createStore({ state: "available", accountId: "" });
    await expect(store.status()).rejects.toBeInstanceOf(ZodError);
  });
});
