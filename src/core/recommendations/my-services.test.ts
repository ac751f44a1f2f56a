import { createMetadata } from "#tests/support/title-fixtures";
import type { Provider } from "@/core/offers/offers";
import type { TitleMetadata } from "@/core/titles/title-metadata";

import { getStreamingAvailability } from "./my-services";

const NETFLIX = { id: 8, name: "Netflix", logoPath: null };
const MUBI = { id: 11, name: "MUBI", logoPath: null };
const SETTINGS = { region: "GB", providerIds: [NETFLIX.id] };

function createStreamingMetadata(providers: Provider[], region = "GB"): TitleMetadata {
  return createMetadata({ streaming: { region, providers, link: null } });
}

describe("getStreamingAvailability", () => {
  test("names the user's service before any other", () => {
    expect(getStreamingAvailability(createStreamingMetadata([MUBI, NETFLIX]), SETTINGS)).toEqual({
      kind: "myService",
      provider: NETFLIX,
    });
  });

  test("names another service if none of the user's has the title", () => {
    expect(getStreamingAvailability(createStreamingMetadata([MUBI]), SETTINGS)).toEqual({
      kind: "otherService",
      provider: MUBI,
    });
  });

  test("reports a title without subscription offers as not streaming", () => {
    expect(getStreamingAvailability(createStreamingMetadata([]), SETTINGS)).toEqual({
      kind: "notStreaming",
    });
  });

  test("reports unknown until the offers have loaded", () => {
    expect(getStreamingAvailability(null, SETTINGS)).toEqual({ kind: "unknown" });
  });

  test("reports unknown if the offers belong to another region", () => {
    expect(getStreamingAvailability(createStreamingMetadata([NETFLIX], "US"), SETTINGS)).toEqual({
      kind: "unknown",
    });
  });
});
