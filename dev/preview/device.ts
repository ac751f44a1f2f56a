import { DEFAULT_NAMESPACE, NAMESPACE_STORAGE_KEY, STAND_IN_PATH } from "../server/routes";

/** The device of a top-level window. */
export const STANDALONE_DEVICE_ID = "standalone";

/** A frame's name identifies its simulated device, because it survives navigation and reloads. */
export function getDeviceId(): string {
  return window.name || STANDALONE_DEVICE_ID;
}

export function getStandInUrl(): string {
  const namespace = localStorage.getItem(NAMESPACE_STORAGE_KEY) ?? DEFAULT_NAMESPACE;
  return `${location.origin}${STAND_IN_PATH}/${namespace}`;
}
