import { useAtomValue } from "jotai";

import { getRegionName } from "@/core/offers/region";
import { settingsAtom } from "@/store/library-atoms";

/** Returns the name of the user's region for offers. It makes no request. */
export function useRegionName(): string {
  return getRegionName(useAtomValue(settingsAtom).region);
}
