import Constants from "expo-constants";
import type { ReactElement } from "react";

import { nativeServices } from "@/native-services";
import { Root } from "@/root";

import { DEFAULT_NAMESPACE, STAND_IN_PATH } from "./server/routes";
import { loadStandInServices } from "./stand-in-services";

/** Loads the app for a development build on a phone, with the dev server's catalog and cloud. */
export async function loadPhoneApp(): Promise<ReactElement> {
  const standInUrl = `http://${Constants.expoConfig?.hostUri}${STAND_IN_PATH}/${DEFAULT_NAMESPACE}`;
  return <Root services={{ ...nativeServices, ...(await loadStandInServices(standInUrl)) }} />;
}
