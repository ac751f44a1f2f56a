import { DEFAULT_NAMESPACE, NAMESPACE_STORAGE_KEY, STAND_IN_PATH } from "../server/routes";

/** The device of a top-level window. */
export const STANDALONE_DEVICE_ID = "standalone";

/** A frame's name identifies its simulated device, because it survives navigation and reloads. */
export function getDeviceId(): string {
  return window.name || STANDALONE_DEVICE_ID;
}

export function getAirplaneModeKey(deviceId: string): string {
  return `airplane-mode:${deviceId}`;
}

export function getStandInUrl(): string {
  const namespace = localStorage.getItem(NAMESPACE_STORAGE_KEY) ?? DEFAULT_NAMESPACE;
  return `${location.origin}${STAND_IN_PATH}/${namespace}`;
}

const RELAUNCH_CHANNEL_NAME = "relaunch";

/** Reloads the app in every frame and tab of this browser context. */
export function relaunchDevices(): void {
  new BroadcastChannel(RELAUNCH_CHANNEL_NAME).postMessage(null);
}

export function listenForRelaunch(): void {
  new BroadcastChannel(RELAUNCH_CHANNEL_NAME).addEventListener("message", () => location.reload());
}

/** Frames share their page's history, so going back in one would also navigate the other. */
export function detachFrameFromHistory(): void {
  if (window.parent === window) return;
  history.pushState = (state, title, url) => history.replaceState(state, title, url);
  history.go = () => {};
}
