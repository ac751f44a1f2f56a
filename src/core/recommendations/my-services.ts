import type { Settings } from "@/core/library/settings";
import type { Provider } from "@/core/offers/offers";
import type { TitleMetadata } from "@/core/titles/title-metadata";

export type ServiceSettings = Pick<Settings, "region" | "providerIds">;

/** Where a title streams in the user's region. Rent and buy offers do not count. */
export type Availability =
  | { kind: "myService" | "otherService"; provider: Provider }
  | { kind: "notStreaming" | "unknown" };

/** Offers that were loaded for another region count as unknown. */
export function getStreamingAvailability(
  metadata: TitleMetadata | null,
  { region, providerIds }: ServiceSettings,
): Availability {
  if (metadata?.streaming?.region !== region) return { kind: "unknown" };
  const { providers } = metadata.streaming;
  const myProvider = providers.find(({ id }) => providerIds.includes(id));
  if (myProvider) return { kind: "myService", provider: myProvider };
  return providers[0] ? { kind: "otherService", provider: providers[0] } : { kind: "notStreaming" };
}

/** True if the title is known to stream on one of the user's services. */
export function isOnServices(metadata: TitleMetadata | null, settings: ServiceSettings): boolean {
  return getStreamingAvailability(metadata, settings).kind === "myService";
}
