import { ExpoRoot } from "expo-router";

import "./global.css";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { CrashScreen } from "@/components/navigation/crash-screen";
import type { Services } from "@/lib/services";

import { AppProviders } from "./app-providers";

const routeContext = require.context("./app");

/** The whole app, running on the `services` of an entry point. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    </ErrorBoundary>
  );
}
