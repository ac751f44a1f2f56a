import { hc, parseResponse } from "hono/client";

import { getStandInUrl, relaunchDevices, STANDALONE_DEVICE_ID } from "../preview/device";
import type { Conditions, StandInApp } from "../server/stand-in-app";
import { eraseBrowserStorage } from "../storage/browser-storage";
import { PHONES } from "./phones";

function createClient(): ReturnType<typeof hc<StandInApp>> {
  return hc<StandInApp>(getStandInUrl());
}

export function fetchConditions(): Promise<Conditions> {
  return parseResponse(createClient().conditions.$get());
}

export async function updateConditions(changes: Partial<Conditions>): Promise<void> {
  await parseResponse(createClient().conditions.$patch({ json: changes }));
  // A device reads the clock offset at launch.
  if ("clockOffsetDays" in changes) relaunchDevices();
}

export async function addSeason(showId: number): Promise<void> {
  await parseResponse(createClient().seasons.$post({ json: { showId } }));
}

/** Resets the stand-ins and erases every simulated device. The frames must not be running. */
export async function resetEverything(): Promise<void> {
  await fetch(getStandInUrl(), { method: "DELETE" });
  const deviceIds = [STANDALONE_DEVICE_ID, ...PHONES.map(({ deviceId }) => deviceId)];
  await Promise.all(deviceIds.map(eraseBrowserStorage));
  relaunchDevices();
}
