import { delay, noop } from "es-toolkit";
import type { MiddlewareHandler } from "hono";
import { z } from "zod";

import { TmdbError } from "./tmdb-errors";

const RETRY_AFTER_SECONDS = 2;
const LATE_RESPONSE_DELAY_MS = 3000;

export const catalogFaultSchema = z.enum([
  "none",
  "rate-limited",
  "server-error",
  "unauthorized",
  "invalid-json",
  "late",
  "never",
]);
export type CatalogFault = z.infer<typeof catalogFaultSchema>;

/** Applies the fault that is set when a request arrives. */
export function createFaultMiddleware(getFault: () => CatalogFault): MiddlewareHandler {
  return async (context, next) => {
    switch (getFault()) {
      case "rate-limited":
        context.header("Retry-After", String(RETRY_AFTER_SECONDS));
        throw new TmdbError("rateLimited");
      case "server-error":
        throw new TmdbError("serverError");
      case "unauthorized":
        throw new TmdbError("unauthorized");
      case "invalid-json":
        return context.body('{"results":[', 200, { "Content-Type": "application/json" });
      case "never":
        return new Promise<never>(noop);
      case "late":
        await delay(LATE_RESPONSE_DELAY_MS);
        return next();
      case "none":
        return next();
    }
  };
}
