import "./device.css";
import { Toaster } from "burnt/web";
import type { ReactElement } from "react";

import type { Services } from "@/lib/services";
import { Root } from "@/root";

import { loadStandInServices } from "../stand-in-services";
import { loadBrowserStorage } from "../storage/browser-storage";
import { showAlert } from "./alert";
import { detachFrameFromHistory, getDeviceId, getStandInUrl, listenForRelaunch } from "./device";
import { browserFiles } from "./files";
import { loadFonts } from "./fonts";
import { renderHeader } from "./header";
import { MenuView } from "./menu-view";
import { ModalHost } from "./modal";
import { fetchFromDevice, subscribeToNetworkState } from "./network";
import { PreviewDatePicker } from "./preview-date-picker";
import { writeRequestedLibrary } from "./requested-library";
import { StatusBar } from "./status-bar";
import { TabBarStyle } from "./tab-bar-style";

/** Loads the app for a browser, with stand-ins for the services and controls of an iPhone. */
export async function loadPreviewApp(): Promise<ReactElement> {
  detachFrameFromHistory();
  listenForRelaunch();
  const [standInServices, storage] = await Promise.all([
    loadStandInServices(getStandInUrl(), fetchFromDevice),
    loadBrowserStorage(getDeviceId()),
    loadFonts(),
  ]);
  const services: Services = {
    ...standInServices,
    // Cached responses and image paths are valid only for the catalog that served them.
    openStorage: (storageId) =>
      storage.openStorage(`${standInServices.catalog.baseUrl} ${storageId}`),
    subscribeToNetworkState,
    // A browser cannot detect a screen reader.
    subscribeToScreenReaderState: () => () => {},
    files: browserFiles,
    showAlert,
    MenuView,
    DateTimePicker: PreviewDatePicker,
    renderHeader,
  };
  writeRequestedLibrary(services);
  await storage.waitUntilSaved();

  return (
    <>
      <Root services={services} />
      <TabBarStyle />
      <StatusBar />
      <ModalHost />
      <Toaster
        className="toaster"
        position="top-center"
        offset="var(--safe-area-top)"
        mobileOffset="var(--safe-area-top)"
        visibleToasts={1}
        toastOptions={{ unstyled: true, className: "toast" }}
      />
    </>
  );
}
