import { QueryClientProvider } from "@tanstack/react-query";
import { getLocales } from "expo-localization";
import { Provider as StoreProvider } from "jotai";
import { type ReactNode, useState } from "react";

import { createCatalogClient } from "@/catalog/catalog-client";
import { createQueryClient } from "@/catalog/query-client";
import { CatalogClientContext } from "@/hooks/use-catalog-client";
import { type Services, ServicesContext } from "@/lib/services";
import { createAppStore } from "@/store/app-store";

interface AppProvidersProps {
  services: Services;
  children?: ReactNode;
}

/** Creates the store and the catalog clients from `services`, once per launch. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const { catalog, openStorage, getCurrentTime } = services;
  const [store] = useState(() =>
    createAppStore({ openStorage, getCurrentTime, deviceRegion: getLocales()[0].regionCode }),
  );
  const [catalogClient] = useState(() => createCatalogClient(catalog));
  const [queryClient] = useState(() => createQueryClient(openStorage));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <CatalogClientContext value={catalogClient}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </CatalogClientContext>
      </StoreProvider>
    </ServicesContext>
  );
}
