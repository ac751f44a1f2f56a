import { randomUUID } from "node:crypto";

import { test as baseTest, expect, type Page } from "@playwright/test";

import { NAMESPACE_STORAGE_KEY } from "../dev/server/routes";

interface Fixtures {
  /** Gives each test its own catalog, cloud and clock on the dev server. */
  namespace: string;
  /** A second device, with its own storage, on the same cloud account as `page`. */
  secondPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  namespace: ({}, provide) => provide(randomUUID()),

  storageState: ({ baseURL, namespace }, provide) =>
    provide({
      cookies: [],
      origins: [
        { origin: baseURL!, localStorage: [{ name: NAMESPACE_STORAGE_KEY, value: namespace }] },
      ],
    }),

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  secondPage: async ({ browser, storageState }, provide) => {
    const context = await browser.newContext({ storageState });
    await provide(await context.newPage());
    await context.close();
  },
});
