import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { useStore } from "jotai";
import { type ReactNode, useEffect } from "react";

import { AppProviders } from "@/app-providers";
import type { Settings } from "@/core/library/settings";
import type { Services } from "@/lib/services";
import { type AppStore, createAppStore } from "@/store/app-store";

import { type NamedEntry, resolveEntries } from "../../dev/libraries/named-entries";
import { createPreparedLibrary, type LibraryName } from "../../dev/libraries/prepared-libraries";
import { writeLibrary } from "../../dev/libraries/write-library";
import { advanceTime } from "./clock";
import { START_TIME } from "./test-device";
import { createTestServices, type TestServices } from "./test-services";

export interface RenderAppOptions {
  path?: string;
  /** The library at launch, with its metadata already fetched. */
  library?: LibraryName | NamedEntry[];
  settings?: Partial<Settings>;
  isOnline?: boolean;
  services?: Partial<Services>;
  /** Runs before the launch, to write further records or to set a fault. */
  prepare?: (context: TestServices & { store: AppStore }) => unknown;
}

interface RunningApp {
  store: AppStore;
  queryClient: QueryClient;
}

export interface RenderedApp extends Omit<TestServices, "setOnline"> {
  getStore: () => AppStore;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Terminates the app and launches it on the same storage. */
  restart: (path?: string) => Promise<void>;
}

async function launchApp(services: Services, path: string): Promise<RunningApp> {
  const onLaunch = jest.fn<void, [RunningApp]>();

  function LaunchReporter(): ReactNode {
    const store = useStore();
    const queryClient = useQueryClient();
    useEffect(() => onLaunch({ store, queryClient }), [store, queryClient]);
    return null;
  }

  renderRouter("src/app", {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        {children}
        <LaunchReporter />
      </AppProviders>
    ),
  });
  await advanceTime();
  return onLaunch.mock.calls[0]![0];
}

/** Launches the real routes on fake timers, with the catalog stand-in and a fake cloud. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { path = "/", library = [], settings, isOnline = true } = options;
  jest.useFakeTimers({ now: START_TIME });
  const testServices = createTestServices(options.services);
  const { services, catalog } = testServices;
  testServices.setOnline(isOnline);

  const store = createAppStore({ ...services, deviceRegion: "US" });
  const initialLibrary = Array.isArray(library)
    ? { entries: resolveEntries(library, catalog.listTitles()) }
    : createPreparedLibrary(library, services.getCurrentTime);
  writeLibrary(store, { ...initialLibrary, settings: { ...initialLibrary.settings, ...settings } });
  await options.prepare?.({ ...testServices, store });

  let runningApp = await launchApp(services, path);
  return {
    ...testServices,
    getStore: () => runningApp.store,
    async setOnline(isNowOnline) {
      act(() => testServices.setOnline(isNowOnline));
      await advanceTime();
    },
    async restart(nextPath = path) {
      screen.unmount();
      runningApp.queryClient.clear();
      runningApp = await launchApp(services, nextPath);
    },
  };
}
