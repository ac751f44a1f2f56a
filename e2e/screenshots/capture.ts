// Usage: npm run screenshots [-- --grep <scenario name>]
import { expect, type Page } from "@playwright/test";

import { getAirplaneModeKey, STANDALONE_DEVICE_ID } from "../../dev/preview/device";
import { STAND_IN_PATH } from "../../dev/server/routes";
import { test } from "../fixtures";
import { SCENARIOS } from "./scenarios";

const OUTPUT_DIRECTORY = "screenshots";
const VIEWPORTS = [
  { width: 393, height: 852 },
  { width: 320, height: 693 },
  { width: 820, height: 1180 },
];
/** Longer than the search debounce and any transition. */
const SETTLE_DURATION_MS = 700;

async function waitForImages(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map((image) => {
        image.loading = "eager";
        return image.decode();
      }),
    ),
  );
}

for (const { name, path, conditions = {}, isOffline, searchText, prepare } of SCENARIOS) {
  test(`captures ${name}`, async ({ page, request, namespace }) => {
    await expect(
      await request.patch(`${STAND_IN_PATH}/${namespace}/conditions`, { data: conditions }),
    ).toBeOK();
    if (isOffline) {
      await page.addInitScript(
        (key) => localStorage.setItem(key, "true"),
        getAirplaneModeKey(STANDALONE_DEVICE_ID),
      );
    }
    await page.goto(path);
    await page.locator(".status-bar").waitFor();
    if (searchText) await page.getByRole("searchbox").fill(searchText);
    await prepare?.(page);
    if (conditions.catalogFault !== "never") {
      await page
        .getByLabel("Loading")
        .filter({ visible: true })
        .first()
        .waitFor({ state: "hidden" });
    }

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForImages(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${viewport.width}/${name}.png`,
        animations: "disabled",
      });
    }
  });
}
