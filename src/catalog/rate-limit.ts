import { delay } from "es-toolkit";

import { SECOND_MS } from "@/core/dates/durations";

import { CatalogError } from "./catalog-error";

const INITIAL_BACKOFF_MS = SECOND_MS;

/** A longer pause fails a request, so that its screen offers a retry instead of loading. */
const MAX_WAIT_MS = 30 * SECOND_MS;

/** The pause that an HTTP 429 response imposes on all requests. */
interface RateLimit {
  recordResponse(response: Response): void;
  waitUntilAllowed(signal: AbortSignal | undefined): Promise<void>;
}

export function createRateLimit(): RateLimit {
  // On the monotonic clock, which a change of the device's date does not affect.
  let resumeTimeMs = 0;
  let backoffMs = INITIAL_BACKOFF_MS;

  function getRemainingMs(): number {
    return resumeTimeMs - performance.now();
  }

  function pauseRequests(durationMs: number): void {
    resumeTimeMs = Math.max(resumeTimeMs, performance.now() + durationMs);
  }

  function recordResponse({ status, headers }: Response): void {
    const retryAfterSeconds = Number(headers.get("Retry-After"));
    if (status !== 429) {
      backoffMs = INITIAL_BACKOFF_MS;
    } else if (retryAfterSeconds > 0) {
      pauseRequests(retryAfterSeconds * SECOND_MS);
    } else if (getRemainingMs() <= 0) {
      // Concurrent requests are rejected together, and double the backoff once.
      pauseRequests(backoffMs);
      backoffMs = Math.min(2 * backoffMs, MAX_WAIT_MS);
    }
  }

  async function waitUntilAllowed(signal: AbortSignal | undefined): Promise<void> {
    // A response that arrives during the pause can extend it.
    for (let waitMs = getRemainingMs(); waitMs > 0; waitMs = getRemainingMs()) {
      if (waitMs > MAX_WAIT_MS) {
        throw new CatalogError("rateLimited", `Requests are paused for ${Math.ceil(waitMs)} ms`);
      }
      await delay(waitMs, { signal });
    }
  }

  return { recordResponse, waitUntilAllowed };
}
