import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { MenuView } from "@expo/ui/community/menu";

import type { Services } from "@/lib/services";

import { type CatalogStandIn, createCatalogStandIn } from "../../dev/catalog/catalog-stand-in";
import { createFakeCloud, type FakeCloud } from "../../dev/cloud/fake-cloud";
import { createMemoryStorageOpener } from "../../dev/storage/memory-storage";
import { showAlert } from "./alerts";

export interface TestServices {
  services: Services;
  catalog: CatalogStandIn;
  cloud: FakeCloud;
  /** Every catalog request that reached the stand-in, in order. */
  requests: URL[];
  setOnline: (isOnline: boolean) => void;
}

export function createTestServices(overrides: Partial<Services> = {}): TestServices {
  const getCurrentTime = () => Date.now();
  const catalog = createCatalogStandIn({ getCurrentTime });
  const cloud = createFakeCloud();
  const offlineCloud = cloud.connectDevice();
  offlineCloud.setCondition("offline");
  const requests: URL[] = [];
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const services: Services = {
    catalog: {
      baseUrl: "http://localhost/3",
      imageBaseUrl: "http://localhost/t/p",
      accessToken: "test-token",
      async fetch(request) {
        if (!isOnline) throw new TypeError("Network request failed");
        requests.push(new URL(request.url));
        return catalog.app.fetch(request);
      },
    },
    cloudStore: {
      status: () => cloud.status(),
      pull: (changeToken) => (isOnline ? cloud : offlineCloud).pull(changeToken),
      push: (records) => (isOnline ? cloud : offlineCloud).push(records),
    },
    openStorage: createMemoryStorageOpener(),
    getCurrentTime,
    subscribeToNetworkState(listener) {
      listener(isOnline);
      networkListeners.add(listener);
      return () => void networkListeners.delete(listener);
    },
    subscribeToScreenReaderState: () => () => {},
    files: { pickFiles: async () => [], shareJsonFile: async () => {} },
    showAlert,
    MenuView,
    DateTimePicker,
    ...overrides,
  };

  function setOnline(isNowOnline: boolean): void {
    isOnline = isNowOnline;
    for (const listener of networkListeners) listener(isOnline);
  }

  return { services, catalog, cloud, requests, setOnline };
}
