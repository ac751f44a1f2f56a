import { type Settings, settingsSchema } from "./settings";

const FALLBACK_REGION = "US";

/** `deviceRegion` can be absent, or an area code such as "419" that is not a country. */
export function getDefaultSettings(deviceRegion: string | null): Settings {
  return {
    region: settingsSchema.shape.region.safeParse(deviceRegion).data ?? FALLBACK_REGION,
    defaultSort: "dateAdded",
    sortDescending: true,
    autoCompleteMode: "ask",
    providerIds: [],
  };
}
