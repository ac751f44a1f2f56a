import { memoize } from "es-toolkit";
import { Hono } from "hono";

import { createArtworkApp } from "../artwork/artwork-app";
import { STAND_IN_PATH } from "./routes";
import { createStandInApp } from "./stand-in-app";

/** Serves the artwork and each namespace's stand-ins. Deleting a namespace resets them. */
export function createDevServer(): Hono {
  const getNamespaceApp = memoize((namespace: string) =>
    new Hono().route(`${STAND_IN_PATH}/${namespace}`, createStandInApp()),
  );
  return new Hono()
    .route("/", createArtworkApp())
    .delete(`${STAND_IN_PATH}/:namespace`, (context) => {
      getNamespaceApp.cache.delete(context.req.param("namespace"));
      return context.body(null, 204);
    })
    .all(`${STAND_IN_PATH}/:namespace/*`, (context) =>
      getNamespaceApp(context.req.param("namespace")).fetch(context.req.raw),
    );
}
