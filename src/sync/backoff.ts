import type { Timestamp } from "@/core/dates/calendar-date";
import { MINUTE_MS, SECOND_MS } from "@/core/dates/durations";

const INITIAL_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 30 * MINUTE_MS;

/** The delay between attempts of a failing operation: 30 seconds, doubling to 30 minutes. */
export interface Backoff {
  isWaiting(): boolean;
  /** Starts the next delay, of at least `retryAfterSeconds`, and returns the time at which it ends. */
  recordFailure(retryAfterSeconds: number): Timestamp;
  /** Ends the current delay early, unless the server's `retryAfterSeconds` has not yet passed. */
  skipDelay(): void;
  reset(): void;
}

export function createBackoff(getCurrentTime: () => Timestamp, onDelayEnd: () => void): Backoff {
  let failureCount = 0;
  let earliestRetryAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelDelay(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    isWaiting: () => timer !== undefined,
    recordFailure(retryAfterSeconds) {
      const now = getCurrentTime();
      const retryAfterMs = retryAfterSeconds * SECOND_MS;
      const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
      const delayMs = Math.max(backoffMs, retryAfterMs);
      failureCount += 1;
      earliestRetryAt = now + retryAfterMs;
      cancelDelay();
      timer = setTimeout(() => {
        cancelDelay();
        onDelayEnd();
      }, delayMs);
      return now + delayMs;
    },
    skipDelay() {
      if (getCurrentTime() >= earliestRetryAt) cancelDelay();
    },
    reset() {
      failureCount = 0;
      cancelDelay();
    },
  };
}
