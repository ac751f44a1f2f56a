import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { type ReactElement, Suspense } from "react";
import { Platform } from "react-native";

import { loadPhoneApp } from "./phone-app";
import { loadPreviewApp } from "./preview/preview-app";

function loadRootElement(): Promise<ReactElement> {
  if (Platform.OS !== "web") return loadPhoneApp();
  return loadPreviewApp();
}

const rootElementPromise = loadRootElement();

registerRootComponent(() => <Suspense>{rootElementPromise}</Suspense>);
