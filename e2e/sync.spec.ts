import { expect } from "@playwright/test";

import { addFromSearch, getLibraryRow, removeFromLibrary, selectTab } from "./app-actions";
import { test } from "./fixtures";

const WITHIN_ONE_MINUTE = { timeout: 60_000 };

test("acceptance check 10: an addition and a removal reach the other device", async ({
  page,
  secondPage,
}) => {
  await page.goto("/");
  await secondPage.goto("/library");

  await addFromSearch(page, "Arrival", "Watched");
  await selectTab(page, "Library");
  await expect(getLibraryRow(page, "Arrival")).toBeVisible();
  await expect(getLibraryRow(secondPage, "Arrival")).toBeVisible(WITHIN_ONE_MINUTE);

  await removeFromLibrary(secondPage, "Arrival");
  await expect(getLibraryRow(page, "Arrival")).toBeHidden(WITHIN_ONE_MINUTE);
});
