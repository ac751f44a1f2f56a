import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { type ReactElement, Suspense } from "react";
import { Platform } from "react-native";

import { loadDevPage } from "./page/dev-page";
import { loadPhoneApp } from "./phone-app";
import { loadPreviewApp } from "./preview/preview-app";
import { DEV_PAGE_PATH } from "./server/routes";

function loadRootElement(): Promise<ReactElement> {
  if (Platform.OS !== "web") return loadPhoneApp();
  return location.pathname === DEV_PAGE_PATH ? loadDevPage() : loadPreviewApp();
}

const rootElementPromise = loadRootElement();

registerRootComponent(() => <Suspense>{rootElementPromise}</Suspense>);
