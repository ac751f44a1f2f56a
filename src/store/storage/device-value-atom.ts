import { atom, type WritableAtom } from "jotai/vanilla";
import { atomWithDefault } from "jotai/vanilla/utils";
import type { z } from "zod";

import { deviceStorageAtom } from "@/store/environment";

import { readCachedJson, writeCachedJson } from "./cached-json";

/** Returns an atom for a value that never syncs and whose loss does no harm. */
export function createDeviceValueAtom<Value>(
  key: string,
  schema: z.ZodType<Value, Value>,
  initialValue: Value,
): WritableAtom<Value, [update: (value: Value) => Value], void> {
  const stateAtom = atomWithDefault(
    (get) => readCachedJson(get(deviceStorageAtom), key, schema) ?? initialValue,
  );
  return atom(
    (get) => get(stateAtom),
    (get, set, update) => {
      set(stateAtom, update);
      writeCachedJson(get(deviceStorageAtom), key, get(stateAtom));
    },
  );
}
