import type { FrameLocator, Locator, Page } from "@playwright/test";

type Device = Page | FrameLocator;

export async function selectTab(device: Device, name: string): Promise<void> {
  await device.getByRole("tab", { name, exact: true }).click();
}

export async function pressButton(device: Device, name: string | RegExp): Promise<void> {
  await device.getByRole("button", { name }).first().click();
}

export function getLibraryRow(device: Device, title: string): Locator {
  return device.getByRole("button", { name: new RegExp(`^${title}, \\d{4}`) });
}

export async function addFromSearch(device: Device, title: string, list: string): Promise<void> {
  await selectTab(device, "Search");
  await device.getByRole("searchbox").fill(title);
  await device.getByText("Popular this week").waitFor({ state: "hidden" });
  await device.getByRole("button", { name: `Add ${title}`, exact: true }).click();
  await device.getByRole("menuitem", { name: list }).click();
}

export async function removeFromLibrary(page: Page, title: string): Promise<void> {
  const row = getLibraryRow(page, title);
  await row.dragTo(row, {
    sourcePosition: { x: 340, y: 50 },
    targetPosition: { x: 100, y: 50 },
    steps: 10,
    force: true,
  });
  await page.getByRole("button", { name: "Remove" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Remove" }).click();
}
