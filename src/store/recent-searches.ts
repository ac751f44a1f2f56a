import { z } from "zod";

import { createDeviceValueAtom } from "@/store/storage/device-value-atom";

/** The latest search queries, newest first. */
export const recentSearchesAtom = createDeviceValueAtom("recentSearches", z.array(z.string()), []);
