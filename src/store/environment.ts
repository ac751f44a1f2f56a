import { atom } from "jotai/vanilla";
import { atomWithLazy } from "jotai/vanilla/utils";

import { type CalendarDate, type Timestamp, toLocalNoon } from "@/core/dates/calendar-date";
import type { OpenStorage } from "@/core/key-value-storage";

export interface Environment {
  openStorage: OpenStorage;
  getCurrentTime: () => Timestamp;
  /** The default for the `region` setting. */
  deviceRegion: string | null;
}

/** The initializer of every atom that `createAppStore` sets. */
export function throwUninitialized(): never {
  throw new Error("This atom requires a store returned by createAppStore");
}

export const environmentAtom = atomWithLazy<Environment>(throwUninitialized);

/** The device's calendar date. */
export const todayAtom = atomWithLazy<CalendarDate>(throwUninitialized);

/** The offset of the device's time zone, read again whenever the date changes. */
export const timeZoneOffsetAtom = atom((get) =>
  new Date(toLocalNoon(get(todayAtom))).getTimezoneOffset(),
);

/** The storage for values that belong to the device and not to an account. */
export const deviceStorageAtom = atom((get) => get(environmentAtom).openStorage("device"));
