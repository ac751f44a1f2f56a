import { partition } from "es-toolkit";

import type { Offers, Provider } from "./offers";

const OFFER_TYPES = ["stream", "rent", "buy"] as const;

export interface OfferGroup {
  type: (typeof OFFER_TYPES)[number];
  providers: Provider[];
}

/** Returns the groups that have offers. In each, the providers in `ownProviderIds` come first. */
export function getOfferGroups(offers: Offers, ownProviderIds: readonly number[]): OfferGroup[] {
  return OFFER_TYPES.filter((type) => offers[type].length > 0).map((type) => ({
    type,
    providers: partition(offers[type], ({ id }) => ownProviderIds.includes(id)).flat(),
  }));
}
