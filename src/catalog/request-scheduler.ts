import { onlineManager } from "@tanstack/react-query";
import { AbortError, TimeoutError, withTimeout } from "es-toolkit";
import PQueue from "p-queue";

import { SECOND_MS } from "@/core/dates/durations";

import { CatalogError, createStatusError } from "./catalog-error";
import { createRateLimit } from "./rate-limit";

const TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RATE_LIMITED_ATTEMPTS = 3;

/** TMDB allows about 40 requests a second. The remainder is reserved for screens. */
const BACKGROUND_REQUESTS_PER_SECOND = 25;

export interface RequestOptions {
  signal?: AbortSignal;
  /** Defaults to "foreground", which is for requests that a screen is waiting for. */
  priority?: "foreground" | "background";
}

interface HttpResult {
  data?: unknown;
  response: Response;
}

export type SendRequest = (signal: AbortSignal) => Promise<HttpResult>;

/** Resolves to the response's JSON. Rejects with a `CatalogError`, unless `signal` aborted. */
type ScheduleRequest = (send: SendRequest, options?: RequestOptions) => Promise<unknown>;

function toCatalogError(cause: unknown): CatalogError {
  if (cause instanceof TimeoutError) {
    return new CatalogError("timeout", `The catalog did not respond within ${TIMEOUT_MS} ms`);
  }
  if (cause instanceof SyntaxError) {
    return new CatalogError("invalidResponse", "The response body is not JSON", { cause });
  }
  return new CatalogError("network", "The connection to the catalog failed", { cause });
}

async function sendWithTimeout(send: SendRequest, signal?: AbortSignal): Promise<HttpResult> {
  if (signal?.aborted) throw new AbortError();
  const controller = new AbortController();
  const requestSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;
  try {
    return await withTimeout(() => send(requestSignal), TIMEOUT_MS);
  } catch (error) {
    // Releases the connection of a request that timed out.
    controller.abort();
    throw signal?.aborted ? error : toCatalogError(error);
  }
}

export function createRequestScheduler(): ScheduleRequest {
  const rateLimit = createRateLimit();
  // With separate queues, a slow background request never occupies a screen's slot.
  const queues = {
    foreground: new PQueue({ concurrency: 8 }),
    background: new PQueue({
      concurrency: 4,
      interval: SECOND_MS,
      intervalCap: BACKGROUND_REQUESTS_PER_SECOND,
    }),
  };

  async function sendWithinRateLimit(send: SendRequest, signal?: AbortSignal): Promise<unknown> {
    for (let attempt = 1; ; attempt++) {
      await rateLimit.waitUntilAllowed(signal);
      const { data, response } = await sendWithTimeout(send, signal);
      rateLimit.recordResponse(response);
      if (response.ok) return data;
      const canResend = response.status === 429 && attempt < MAX_RATE_LIMITED_ATTEMPTS;
      if (!canResend) throw createStatusError(response.status);
    }
  }

  return async (send, { signal, priority = "foreground" } = {}) => {
    if (!onlineManager.isOnline()) throw new CatalogError("offline", "The device is offline");
    // p-queue's `signal` option calls `throwIfAborted`, which React Native's AbortSignal lacks.
    return queues[priority].add(() => sendWithinRateLimit(send, signal));
  };
}
