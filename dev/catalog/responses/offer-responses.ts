import { groupBy, mapValues } from "es-toolkit";

import type { CalendarDate } from "@/core/dates/calendar-date";

import { PROVIDERS, REGION_NAMES_BY_CODE } from "../catalog-data";
import type { Provider } from "../data-schemas";
import { isReleased, type Title } from "../titles";
import type { ResponseBody } from "./response-body";

interface Offer {
  provider: Provider;
  region: string;
  type: Provider["offerTypes"][number];
}

const POSSIBLE_OFFERS: Offer[] = PROVIDERS.flatMap((provider) =>
  provider.regions.flatMap((region) =>
    provider.offerTypes.map((type) => ({ provider, region, type })),
  ),
);

/** Stores sell every title and rent out every movie. */
function hasOffer(title: Title, { provider, type }: Offer): boolean {
  if (type === "buy") return true;
  if (type === "rent") return title.mediaType === "movie";
  return title.services.includes(provider.name);
}

function buildProvider(provider: Provider): ResponseBody {
  return {
    provider_id: provider.id,
    provider_name: provider.name,
    logo_path: `/logo-${provider.id}.jpg`,
    display_priority: PROVIDERS.indexOf(provider),
  };
}

function buildOffersByType(offers: Offer[]): ResponseBody {
  const offersByType = groupBy(offers, (offer) => offer.type);
  return mapValues(offersByType, (group) => group.map(({ provider }) => buildProvider(provider)));
}

/** Regions and offer types without a provider are omitted. */
export function buildOffers(title: Title, today: CalendarDate): ResponseBody {
  if (title.missing.includes("offers") || !isReleased(title, today)) return { results: {} };
  const offers = POSSIBLE_OFFERS.filter((offer) => hasOffer(title, offer));
  const offersByRegion = groupBy(offers, (offer) => offer.region);
  return {
    results: mapValues(offersByRegion, (regionOffers, region) => ({
      link: `https://www.themoviedb.org/${title.mediaType}/${title.id}/watch?locale=${region}`,
      ...buildOffersByType(regionOffers),
    })),
  };
}

/** Lists the providers of `region`, or of all regions if it is undefined. */
export function buildProviderList(region: string | undefined): ResponseBody {
  const providers = PROVIDERS.filter(({ regions }) => !region || regions.includes(region));
  return {
    results: providers.map((provider) => ({
      ...buildProvider(provider),
      display_priorities: Object.fromEntries(
        provider.regions.map((code) => [code, PROVIDERS.indexOf(provider)]),
      ),
    })),
  };
}

export function buildRegionList(): ResponseBody {
  return {
    results: Object.entries(REGION_NAMES_BY_CODE).map(([code, name]) => ({
      iso_3166_1: code,
      english_name: name,
      native_name: name,
    })),
  };
}
