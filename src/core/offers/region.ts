import countryFlags from "countries-list/minimal/countries.emoji.min.json";
import countryNames from "countries-list/minimal/countries.en.min.json";
import { sortBy } from "es-toolkit";

import { createSearchMatcher, foldText, toSearchText } from "@/core/text/search-text";

// Hermes has no `Intl.DisplayNames`.
const REGION_NAMES: Readonly<Record<string, string>> = countryNames;
const REGION_FLAGS: Readonly<Record<string, string>> = countryFlags;

/** Common names that contain neither the region's listed name nor its code. */
const REGION_ALIASES: Readonly<Record<string, string>> = {
  AE: "UAE",
  CZ: "Czech Republic",
  GB: "UK Great Britain",
  TR: "Turkey",
  US: "USA",
};

/** ISO 3166-1 alpha-2 country codes. */
export const ALL_REGIONS: readonly string[] = Object.keys(REGION_NAMES);

export function getRegionName(region: string): string {
  return REGION_NAMES[region] ?? region;
}

export function getRegionFlag(region: string): string | undefined {
  return REGION_FLAGS[region];
}

/** Returns `selectedRegion`, followed by the other `regions` in order of name. */
export function sortRegions(regions: readonly string[], selectedRegion: string): string[] {
  const otherRegions = regions
    .filter((region) => region !== selectedRegion)
    .map((region) => ({ region, sortKey: foldText(getRegionName(region)) }));
  return [selectedRegion, ...sortBy(otherRegions, ["sortKey"]).map(({ region }) => region)];
}

export function searchRegions(regions: readonly string[], query: string): string[] {
  const isMatch = createSearchMatcher(query);
  return regions.filter((region) =>
    isMatch(toSearchText(`${getRegionName(region)} ${region} ${REGION_ALIASES[region] ?? ""}`)),
  );
}
