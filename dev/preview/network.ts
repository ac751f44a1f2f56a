import { atom, getDefaultStore } from "jotai";
import { atomFamily } from "jotai-family";
import { atomWithStorage } from "jotai/utils";

import { getAirplaneModeKey, getDeviceId } from "./device";

/** Stored in localStorage, through which the dev page and its frames share it. */
export const airplaneModeAtom = atomFamily((deviceId: string) =>
  atomWithStorage(getAirplaneModeKey(deviceId), false, undefined, { getOnInit: true }),
);

const isBrowserOnlineAtom = atom(true);
isBrowserOnlineAtom.onMount = (setIsOnline) => {
  const controller = new AbortController();
  addEventListener("online", () => setIsOnline(true), { signal: controller.signal });
  addEventListener("offline", () => setIsOnline(false), { signal: controller.signal });
  return () => controller.abort();
};

export const isDeviceOnlineAtom = atom(
  (get) => get(isBrowserOnlineAtom) && !get(airplaneModeAtom(getDeviceId())),
);

export function subscribeToNetworkState(listener: (isOnline: boolean) => void): () => void {
  const store = getDefaultStore();
  listener(store.get(isDeviceOnlineAtom));
  return store.sub(isDeviceOnlineAtom, () => listener(store.get(isDeviceOnlineAtom)));
}

/** `fetch` as the simulated device sees it: it rejects in airplane mode. */
export async function fetchFromDevice(
  input: RequestInfo | URL,
  init?: RequestInit,
): Promise<Response> {
  if (!getDefaultStore().get(isDeviceOnlineAtom)) throw new TypeError("Network request failed");
  // Requests without credentials have their own connection pool, so a stalled catalog cannot
  // block images or the dev page's controls.
  return fetch(input, { ...init, credentials: "omit" });
}
