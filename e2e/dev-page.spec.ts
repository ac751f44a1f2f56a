import { expect, type FrameLocator, type Page } from "@playwright/test";

import { DEV_PAGE_PATH } from "../dev/server/routes";
import { selectTab } from "./app-actions";
import { test } from "./fixtures";

test.use({ viewport: { width: 1440, height: 980 } });

async function openFirstPhone(page: Page): Promise<FrameLocator> {
  await page.goto(DEV_PAGE_PATH);
  return page.getByTitle("iPhone A").contentFrame();
}

test("Reset erases the sample library", async ({ page }) => {
  const phone = await openFirstPhone(page);
  await page.getByRole("link", { name: "Sample library" }).click();
  await phone.getByRole("heading", { name: "Continue watching" }).waitFor();

  await page.getByRole("button", { name: "Reset" }).click();
  await phone.getByRole("heading", { name: "Continue watching" }).waitFor({ state: "hidden" });
  await selectTab(phone, "Library");

  await expect(phone.getByRole("heading", { name: "Nothing here yet" })).toBeVisible();
});

test("airplane mode disconnects a phone", async ({ page }) => {
  const phone = await openFirstPhone(page);
  await selectTab(phone, "Search");

  await page.getByRole("region", { name: "iPhone A" }).getByRole("switch").check();
  await phone.getByRole("searchbox").fill("arrival");

  await expect(phone.getByText("Search needs a connection")).toBeVisible();
});
