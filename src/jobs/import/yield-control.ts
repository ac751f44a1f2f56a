import { delay } from "es-toolkit";

import type { YieldControl } from "@/core/imports/chunked-work";

export function createYieldControl(signal?: AbortSignal): YieldControl {
  return () => delay(0, { signal });
}
