import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./e2e/chromium-path";

const port = process.env.E2E_PORT ?? "8181";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/build-bundle.ts",
  fullyParallel: true,
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL,
    actionTimeout: 60_000,
    viewport: { width: 393, height: 852 },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: "e2e" },
    { name: "screenshots", testMatch: "screenshots/capture.ts", use: { deviceScaleFactor: 2 } },
    { name: "timings", testMatch: "timings/screens.ts" },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} ${process.env.E2E_PRODUCTION ? "--production" : ""}`,
    url: `${baseURL}/status`,
    timeout: 600_000,
    // CI turns off Metro's file watcher. The empty values keep the tests on the catalog stand-in.
    env: { CI: "1", TMDB_API_BASE_URL: "", TMDB_READ_ACCESS_TOKEN: "" },
  },
});
