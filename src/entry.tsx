import { registerRootComponent, requireNativeModule } from "expo";
import Constants from "expo-constants";
import { type ReactNode, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Platform } from "react-native";

import { createTmdbConfig } from "@/catalog/catalog-config";
import { CrashScreen } from "@/components/navigation/crash-screen";
import type { Services } from "@/lib/services";
import { getTmdbAccessToken } from "@/lib/tmdb-access-token";
import { createCloudKitStore, type NativeCloudStore } from "@/sync/cloudkit-store";

import { nativeServices } from "./native-services";
import { Root } from "./root";

function createServices(): Services {
  return {
    ...nativeServices,
    catalog: createTmdbConfig(getTmdbAccessToken(Constants.expoConfig?.extra)),
    cloudStore:
      Platform.OS === "ios"
        ? createCloudKitStore(requireNativeModule<NativeCloudStore>("CloudStore"))
        : null,
  };
}

function App(): ReactNode {
  const [services] = useState(createServices);
  return <Root services={services} />;
}

// This boundary shows a configuration error, which would otherwise close a release build at launch.
registerRootComponent(() => (
  <ErrorBoundary FallbackComponent={CrashScreen}>
    <App />
  </ErrorBoundary>
));
