import { useAtomValue } from "jotai";
import { useState } from "react";

import { NO_TONIGHT_FILTER, type TonightFilter } from "@/core/recommendations/tonight-picks";
import { settingsAtom } from "@/store/library-atoms";

/** The services filter starts on, follows the settings, and is inactive until they name a service. */
export function useTonightFilter(): [TonightFilter, (update: Partial<TonightFilter>) => void] {
  const settings = useAtomValue(settingsAtom);
  const [filter, setFilter] = useState<TonightFilter>({ ...NO_TONIGHT_FILTER, services: settings });
  const services = filter.services && settings.providerIds.length > 0 ? settings : null;
  return [{ ...filter, services }, (update) => setFilter({ ...filter, ...update })];
}
