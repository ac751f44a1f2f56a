import { expect } from "@playwright/test";

import { addFromSearch, getLibraryRow, removeFromLibrary, selectTab } from "./app-actions";
import { test } from "./fixtures";

test("a title added from Search is in the Library after a reload", async ({ page }) => {
  await page.goto("/");
  await addFromSearch(page, "Arrival", "Watchlist");

  await page.reload();
  await selectTab(page, "Library");

  await expect(getLibraryRow(page, "Arrival")).toBeVisible();
});

test("a title removed from the sample library stays removed after a reload", async ({ page }) => {
  await page.goto("/library?library=sample");
  await removeFromLibrary(page, "Arrival");

  await page.reload();

  await expect(page.getByText("Watched · 50")).toBeVisible();
});
