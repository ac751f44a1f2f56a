import { Hono } from "hono";
import { cors } from "hono/cors";
import { z } from "zod";

import type { Timestamp } from "@/core/dates/calendar-date";

import { type Catalog, createCatalog } from "./catalog";
import { type CatalogFault, catalogFaultSchema, createFaultMiddleware } from "./faults";
import { TmdbError } from "./tmdb-errors";
import { createTmdbRoutes } from "./tmdb-routes";

interface CatalogStandInOptions {
  getCurrentTime: () => Timestamp;
}

interface CatalogControls extends Pick<Catalog, "addAiredSeason"> {
  getFault: () => CatalogFault;
  /** Applies `fault` to every later request under `/3`. */
  setFault: (fault: CatalogFault) => void;
  /** Clears the fault and removes added seasons. */
  reset: () => void;
}

export interface CatalogStandIn extends CatalogControls, Pick<Catalog, "findTitle" | "listTitles"> {
  /** Serves TMDB's API under `/3` and the controls under `/catalog-controls`. */
  app: Hono;
}

const faultRequestSchema = z.object({ fault: catalogFaultSchema });

function createControlRoutes(controls: CatalogControls): Hono {
  return new Hono()
    .onError((error, context) => context.text(error.message, 400))
    .get("/fault", (context) => context.json({ fault: controls.getFault() }))
    .post("/fault", async (context) => {
      controls.setFault(faultRequestSchema.parse(await context.req.json()).fault);
      return context.body(null, 204);
    })
    .post("/shows/:id/seasons", (context) => {
      controls.addAiredSeason(Number(context.req.param("id")));
      return context.body(null, 204);
    })
    .post("/reset", (context) => {
      controls.reset();
      return context.body(null, 204);
    });
}

/**
 * Creates a local replacement for TMDB. Relative dates in its data are fixed at creation, so
 * episodes air and movies are released as `getCurrentTime` advances.
 */
export function createCatalogStandIn({ getCurrentTime }: CatalogStandInOptions): CatalogStandIn {
  const catalog = createCatalog(getCurrentTime);
  let currentFault: CatalogFault = "none";

  const controls: CatalogControls = {
    getFault: () => currentFault,
    setFault: (fault) => {
      currentFault = fault;
    },
    addAiredSeason: catalog.addAiredSeason,
    reset: () => {
      currentFault = "none";
      catalog.reset();
    },
  };

  const app = new Hono()
    .onError((error, context) => {
      if (error instanceof TmdbError) return context.json(error.body, error.status);
      throw error;
    })
    .use("/3/*", cors({ exposeHeaders: ["Retry-After"] }), createFaultMiddleware(controls.getFault))
    .route("/3", createTmdbRoutes(catalog))
    .use("/catalog-controls/*", cors())
    .route("/catalog-controls", createControlRoutes(controls));

  return { ...controls, app, findTitle: catalog.findTitle, listTitles: catalog.listTitles };
}
