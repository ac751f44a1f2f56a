import { type FetchQueryOptions, QueryClient } from "@tanstack/react-query";

import { type CatalogClient, createCatalogClient } from "@/catalog/catalog-client";

interface StubCatalog {
  client: CatalogClient;
  /** Every request that the client has sent, in order. */
  requests: Request[];
}

/** Returns a real client whose requests `respond` answers. */
export function createStubCatalog(
  respond: (request: Request) => Response | Promise<Response>,
): StubCatalog {
  const requests: Request[] = [];
  const client = createCatalogClient({
    baseUrl: "https://catalog.test/3",
    imageBaseUrl: "https://images.test/t/p",
    accessToken: "test-token",
    fetch: async (request) => {
      requests.push(request);
      return respond(request);
    },
  });
  return { client, requests };
}

/** Returns a real client that receives `body` for every request. */
export function createJsonCatalog(body: object): StubCatalog {
  return createStubCatalog(() => Response.json(body));
}

/** Runs a query once, without a stored cache. */
export function runQuery<Data>(options: FetchQueryOptions<Data>): Promise<Data> {
  return new QueryClient().fetchQuery({ ...options, gcTime: 0 });
}
