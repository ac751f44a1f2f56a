import { hc, parseResponse } from "hono/client";

import { DAY_MS } from "@/core/dates/durations";
import type { Services } from "@/lib/services";
import type { CloudError } from "@/sync/cloud-store";

import { IMAGE_PATH } from "./server/routes";
import type { StandInApp } from "./server/stand-in-app";

const NETWORK_ERROR: CloudError = { code: "other" };

/** Returns the services that the dev server provides under `standInUrl`. */
export async function loadStandInServices(
  standInUrl: string,
  deviceFetch: typeof fetch = fetch,
): Promise<Pick<Services, "catalog" | "cloudStore" | "getCurrentTime">> {
  const client = hc<StandInApp>(standInUrl);
  const { pull, push } = hc<StandInApp>(standInUrl, { fetch: deviceFetch }).cloud;
  const [catalogOverrides, { clockOffsetDays }] = await Promise.all([
    parseResponse(client["catalog-overrides"].$get()),
    parseResponse(client.conditions.$get()),
  ]);

  return {
    catalog: {
      baseUrl: `${standInUrl}/3`,
      imageBaseUrl: new URL(IMAGE_PATH, standInUrl).href,
      accessToken: "stand-in-token",
      fetch: deviceFetch,
      ...catalogOverrides,
    },
    cloudStore: {
      // iOS knows the account without a connection, so this call bypasses `deviceFetch`.
      status: () =>
        parseResponse(client.cloud.status.$get()).catch(() => ({ state: "unavailable" })),
      pull: (changeToken) =>
        parseResponse(pull.$post({ json: { changeToken } })).catch(() => ({
          error: NETWORK_ERROR,
        })),
      push: (records) =>
        parseResponse(push.$post({ json: records })).catch(() => ({
          records: [],
          errors: [NETWORK_ERROR],
        })),
    },
    getCurrentTime: () => Date.now() + clockOffsetDays * DAY_MS,
  };
}
