import type { IncomingMessage, ServerResponse } from "node:http";

import { getRequestListener } from "@hono/node-server";

import { createDevServer } from "./dev-server";
import { IMAGE_PATH, STAND_IN_PATH } from "./routes";

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

/** Serves the stand-ins on Metro's port, so that a browser or a phone needs one address. */
export function addStandInMiddleware(metroMiddleware: Middleware): Middleware {
  const handleRequest = getRequestListener(createDevServer().fetch, {
    overrideGlobalObjects: false,
  });
  return (request, response, next) => {
    if ([IMAGE_PATH, STAND_IN_PATH].some((path) => request.url?.startsWith(`${path}/`))) {
      void handleRequest(request, response);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}
