import { act } from "expo-router/testing-library";

/** Long enough for a request to the stand-in, and shorter than any debounce of the app. */
const DEFAULT_DURATION_MS = 50;
const STEP_COUNT = 10;

/** Advances the fake clock in steps, so that React renders between the timers that it runs. */
export async function advanceTime(durationMs = DEFAULT_DURATION_MS): Promise<void> {
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
  }
}
