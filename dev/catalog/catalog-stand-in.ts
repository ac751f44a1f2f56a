import { Hono } from "hono";
import { cors } from "hono/cors";

import type { Timestamp } from "@/core/dates/calendar-date";

import { type Catalog, createCatalog } from "./catalog";
import { type CatalogFault, createFaultMiddleware } from "./faults";
import { TmdbError } from "./tmdb-errors";
import { createTmdbRoutes } from "./tmdb-routes";

interface CatalogStandInOptions {
  getCurrentTime: () => Timestamp;
}

export interface CatalogStandIn extends Catalog {
  /** Serves TMDB's API under `/3`. */
  app: Hono;
  getFault: () => CatalogFault;
  /** Applies `fault` to every later request. */
  setFault: (fault: CatalogFault) => void;
  /** Clears the fault and removes added seasons. */
  reset: () => void;
}

/**
 * Creates a local replacement for TMDB. Relative dates in its data are fixed at creation, so
 * episodes air and movies are released as `getCurrentTime` advances.
 */
export function createCatalogStandIn({ getCurrentTime }: CatalogStandInOptions): CatalogStandIn {
  const catalog = createCatalog(getCurrentTime);
  let currentFault: CatalogFault = "none";
  const getFault = (): CatalogFault => currentFault;

  const app = new Hono()
    .onError((error, context) => {
      if (error instanceof TmdbError) return context.json(error.body, error.status);
      throw error;
    })
    .use("/3/*", cors({ exposeHeaders: ["Retry-After"] }), createFaultMiddleware(getFault))
    .route("/3", createTmdbRoutes(catalog));

  return {
    ...catalog,
    app,
    getFault,
    setFault: (fault) => {
      currentFault = fault;
    },
    reset: () => {
      currentFault = "none";
      catalog.reset();
    },
  };
}
