import { render, screen } from "@testing-library/react-native";
import { ErrorBoundary } from "react-error-boundary";

import { CLOUD_CONDITIONS } from "#dev/cloud/fake-cloud";
import { AppProviders } from "@/app-providers";
import { CrashScreen } from "@/components/navigation/crash-screen";
import { DAY_MS, MINUTE_MS } from "@/core/dates/durations";

import { advanceTime } from "./support/clock";
import { goBack, navigateTo, pressButton, typeInSearchBar } from "./support/interactions";
import { getLibraryTitles } from "./support/library-rows";
import { renderApp, type RenderedApp } from "./support/render-app";
import { TestDevice } from "./support/test-device";
import { createTestServices } from "./support/test-services";

const LIBRARY = [{ name: "Arrival" }, { name: "Dark", markCount: 3, daysAgo: 1 }];
const CATALOG_PATHS = [
  "/",
  "/search",
  "/for-you",
  "/services",
  "/title/tv/95396",
  "/credits/movie/949",
  "/episodes/95396",
  "/person/9273",
  "/collection/8091",
];
const LIBRARY_PATHS = [
  "/title/tv/70523",
  "/episodes/70523",
  "/for-you",
  "/upcoming",
  "/tonight",
  "/history",
  "/statistics",
];
const STORAGE_IDS = ["device", "library", "library-metadata", "catalog-cache", "recommendations"];
/** In the first minute, from Home and from the background jobs. */
const MAX_REQUEST_COUNT = 50;

async function openScreen(
  path: string,
  options: Parameters<typeof renderApp>[0] = {},
): Promise<RenderedApp> {
  const app = await renderApp({ path, library: LIBRARY, ...options });
  if (path === "/search") await typeInSearchBar("arrival");
  return app;
}

function getScreenState(): "loading" | "failed" | "loaded" {
  if (screen.queryAllByLabelText("Loading").length > 0) return "loading";
  return screen.queryAllByText(/^Try again$|needs a connection/).length > 0 ? "failed" : "loaded";
}

async function visitLibraryScreens(): Promise<void> {
  for (const path of LIBRARY_PATHS) {
    await navigateTo(path);
    await goBack();
  }
  await navigateTo("/library");
}

beforeEach(() => void jest.spyOn(console, "error"));
// oxlint-disable-next-line jest/no-standalone-expect -- No fault in this file may log an error.
afterEach(() => expect(console.error).not.toHaveBeenCalled());

test.each([
  ["rate-limited", "failed"],
  ["server-error", "failed"],
  ["unauthorized", "failed"],
  ["invalid-json", "failed"],
  ["never", "failed"],
  ["late", "loaded"],
] as const)(
  "with the catalog fault %s, Home has %s after few requests",
  async (fault, expectedState) => {
    const app = await openScreen("/", { prepare: ({ catalog }) => catalog.setFault(fault) });
    await advanceTime(MINUTE_MS);
    expect(getScreenState()).toBe(expectedState);
    expect(app.requests.length).toBeLessThanOrEqual(MAX_REQUEST_COUNT);
  },
);

describe.each(CATALOG_PATHS)("%s", (path) => {
  test.each(["invalid-json", "never"] as const)(
    "offers a retry with the catalog fault %s",
    async (fault) => {
      await openScreen(path, { prepare: ({ catalog }) => catalog.setFault(fault) });
      await advanceTime(MINUTE_MS);
      expect(getScreenState()).toBe("failed");
    },
  );

  test("loads on reconnecting if the connection dropped during its request", async () => {
    const app = await openScreen(path, { prepare: ({ catalog }) => catalog.setFault("never") });
    await app.setOnline(false);
    await advanceTime(MINUTE_MS);
    app.catalog.setFault("none");
    await app.setOnline(true);
    expect(getScreenState()).toBe("loaded");
  });
});

test.each(CLOUD_CONDITIONS)(
  "a title added while the cloud is %s is uploaded later",
  async (condition) => {
    const { cloud } = await renderApp({ path: "/title/movie/949" });
    cloud.setCondition(condition);
    await pressButton("Watchlist");
    await advanceTime(MINUTE_MS);
    cloud.setCondition("available");
    await advanceTime(3 * MINUTE_MS);

    const otherDevice = new TestDevice(cloud);
    await otherDevice.sync();
    expect(otherDevice.getTitles()).toEqual(["Heat"]);
  },
);

describe.each(["/search", "/library", "/region", "/services", "/credits/movie/949"])(
  "searching %s",
  (path) => {
    test.each([
      ["500 characters", "q".repeat(500)],
      ["reserved characters, emoji and right-to-left text", "q & #(.*[ 🎬 مرحبا"],
    ])("for %s finds no matches", async (_description, query) => {
      await renderApp({ path, library: LIBRARY });
      await typeInSearchBar(query);
      expect(screen.getByText(/^No (matches|services)/)).toBeOnTheScreen();
    });
  },
);

describe("storage", () => {
  test("corrupting every value but the records loses no title", async () => {
    const app = await openScreen("/");
    for (const storage of STORAGE_IDS.map(app.services.openStorage)) {
      const keys = storage.getAllKeys().filter((key) => !key.startsWith("records/"));
      for (const key of keys) storage.set(key, '{"truncated');
    }
    await app.restart();
    await visitLibraryScreens();
    expect(getLibraryTitles()).toEqual(["Arrival", "Dark"]);
  });

  test("a corrupt record leaves the other titles", async () => {
    const app = await openScreen("/library", { isOnline: false });
    app.services.openStorage("library").set("records/item-tv-70523", '{"truncated');
    await app.restart();
    expect(getLibraryTitles()).toEqual(["Arrival"]);
  });

  test("the app launches and shows the library while every write fails", async () => {
    const app = await openScreen("/settings");
    // Sync logs the cause of its failure.
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    for (const storage of STORAGE_IDS.map(app.services.openStorage)) {
      jest.spyOn(storage, "set").mockImplementation(() => {
        throw new Error("No space left on device");
      });
    }
    await app.restart("/");
    await visitLibraryScreens();
    expect(getLibraryTitles()).toEqual(["Arrival", "Dark"]);
  });

  test("data of a newer version asks for an update", () => {
    const { services } = createTestServices();
    services.openStorage("device").set("schemaVersion", "2");
    // React logs the error that the boundary catches.
    const logError = jest.mocked(console.error).mockImplementationOnce(() => {});
    render(
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppProviders services={services} />
      </ErrorBoundary>,
    );
    logError.mockClear();
    expect(screen.getByText("Update Cuemark")).toBeOnTheScreen();
  });
});

test("an episode becomes Next up when its air date arrives while the tracker is open", async () => {
  await renderApp({ path: "/episodes/136315", library: [{ name: "The Bear", markCount: 38 }] });
  expect(screen.queryByText("Mark S5E1 watched")).toBeNull();
  jest.setSystemTime(jest.now() + DAY_MS);
  await advanceTime(MINUTE_MS);
  expect(screen.getByText("Mark S5E1 watched")).toBeOnTheScreen();
});
