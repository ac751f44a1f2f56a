import "./global.css";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { CrashScreen } from "@/components/navigation/crash-screen";

import { AppProviders, type AppProvidersProps } from "./app-providers";

const routeContext = require.context("./app");

/** The whole app. An entry point's `children` render beside the screens, inside the providers. */
export function Root({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
        {children}
      </AppProviders>
    </ErrorBoundary>
  );
}
