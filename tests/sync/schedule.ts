import fc from "fast-check";

import { DAY_MS, HOUR_MS, SECOND_MS } from "@/core/dates/durations";

import { ARRIVAL, DARK } from "../support/title-fixtures";

export const ACCOUNT_IDS = ["account-1", "account-2"];

// Few titles and a clock that often stands still make conflicts and equal timestamps common.
const title = fc.constantFrom(ARRIVAL, DARK, { ...DARK, mediaType: "movie" });
const episodes = fc.subarray([1, 2, 3], { minLength: 1 });
const deviceIndex = fc.nat(11);
const accountId = fc.constantFrom(...ACCOUNT_IDS);
/** The number of storage writes that succeed before the app terminates, or null for no crash. */
const writesBeforeCrash = fc.oneof(
  { weight: 3, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.nat(12) },
);

function createVariant<const Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) };
}

const action = fc.oneof(
  createVariant("add", 6, { title, list: fc.constantFrom("watched", "watchlist") }),
  createVariant("remove", 4, { title }),
  createVariant("rate", 3, { title, userRating: fc.constantFrom(3, 9, null) }),
  createVariant("mark", 3, { episodes }),
  createVariant("unmark", 2, { episodes }),
  createVariant("dismiss", 1, { title }),
  createVariant("restoreDismissed", 1, { title }),
  createVariant("setRegion", 1, { region: fc.constantFrom("US", "GB", "DE") }),
  createVariant("undo", 2, {}),
  createVariant("deleteAll", 1, {}),
);

/** Happens after the server has executed a request and before the device receives the response. */
const interruption = fc.record({
  method: fc.constantFrom("pull", "push"),
  requestIndex: fc.constantFrom(0, 0, 1),
  event: fc.oneof(
    createVariant("loseResponse", 2, {}),
    createVariant("expireToken", 1, {}),
    createVariant("act", 3, { action }),
    createVariant("switchAccount", 1, { accountId }),
    createVariant("syncNextDevice", 2, {}),
  ),
});

const step = fc.oneof(
  createVariant("act", 12, { deviceIndex, action, writesBeforeCrash }),
  createVariant("sync", 12, {
    deviceIndex,
    interruption: fc.option(interruption, { freq: 2 }),
    writesBeforeCrash,
  }),
  createVariant("setCondition", 2, {
    deviceIndex,
    condition: fc.constantFrom("available", "available", "offline", "signedOut", "quotaFull"),
  }),
  createVariant("switchAccount", 1, { deviceIndex, accountId }),
  createVariant("skewClock", 1, {
    deviceIndex,
    offsetMs: fc.constantFrom(-40 * DAY_MS, -HOUR_MS, HOUR_MS, 40 * DAY_MS),
  }),
  createVariant("advanceTime", 3, {
    durationMs: fc.constantFrom(1, SECOND_MS, DAY_MS, 31 * DAY_MS, 90 * DAY_MS),
  }),
);

export const scheduleArbitrary = fc.record({
  deviceCount: fc.integer({ min: 2, max: 4 }),
  pageSize: fc.constantFrom(2, 200),
  steps: fc.array(step, { maxLength: 80, size: "max" }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type UserAction = ValueOf<typeof action>;
export type Interruption = ValueOf<typeof interruption>;
export type Step = ValueOf<typeof step>;
export type Schedule = ValueOf<typeof scheduleArbitrary>;
