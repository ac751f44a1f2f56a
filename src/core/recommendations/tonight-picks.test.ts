import { createCandidate } from "#tests/support/recommendation-fixtures";
import { createMetadata } from "#tests/support/title-fixtures";
import { computeShowProgress } from "@/core/episodes/compute-show-progress";

import type { TonightCandidate } from "./tonight-candidates";
import {
  findFilterToRelax,
  NO_TONIGHT_FILTER,
  removeHiddenCandidates,
  selectTonightPicks,
  type TonightFilter,
} from "./tonight-picks";

const DRAMA_GENRE_ID = 18;
const NETFLIX = { id: 8, name: "Netflix", logoPath: null };

function getPickIds(candidates: TonightCandidate[], filter: Partial<TonightFilter>): number[] {
  return selectTonightPicks(candidates, { ...NO_TONIGHT_FILTER, ...filter }).map(
    ({ item }) => item.tmdbId,
  );
}

describe("selectTonightPicks", () => {
  test("keeps only the runtimes that are known to fit", () => {
    const candidates = [60, 61, null].map((runtimeMinutes, index) =>
      createCandidate(index + 1, { runtimeMinutes }),
    );
    expect(getPickIds(candidates, { maxRuntimeMinutes: 60 })).toEqual([1]);
  });

  test("keeps an unknown runtime if there is no time limit", () => {
    expect(getPickIds([createCandidate(1, { runtimeMinutes: null })], {})).toEqual([1]);
  });

  test("keeps only the titles that are known to be on the user's services", () => {
    const metadata = createMetadata({
      streaming: { region: "GB", providers: [NETFLIX], link: null },
    });
    const services = { region: "GB", providerIds: [NETFLIX.id] };
    expect(
      getPickIds([createCandidate(1), createCandidate(2, { metadata })], { services }),
    ).toEqual([2]);
  });

  test("filters by media type", () => {
    expect(
      getPickIds([createCandidate(1), createCandidate(2, { mediaType: "tv" })], {
        mediaType: "tv",
      }),
    ).toEqual([2]);
  });

  test("filters by genre", () => {
    const candidates = [createCandidate(1), createCandidate(2, { genreIds: [DRAMA_GENRE_ID] })];
    expect(getPickIds(candidates, { genreId: DRAMA_GENRE_ID })).toEqual([2]);
  });

  test("alternates titles to start with shows to continue", () => {
    const progress = computeShowProgress(null, [], "2026-03-10");
    const started = [1, 2, 3].map((id) => createCandidate(id, { progress }));
    expect(getPickIds([...started, createCandidate(11), createCandidate(12)], {})).toEqual([
      11, 1, 12, 2, 3,
    ]);
  });
});

describe("removeHiddenCandidates", () => {
  test.each([
    { now: 999, expectedCount: 0 },
    { now: 1000, expectedCount: 1 },
  ])("keeps $expectedCount candidates hidden until 1000 at time $now", ({ now, expectedCount }) => {
    expect(removeHiddenCandidates([createCandidate(1)], { "movie-1": 1000 }, now)).toHaveLength(
      expectedCount,
    );
  });
});

describe("findFilterToRelax", () => {
  test("names the filter that excludes the candidates", () => {
    const filter: TonightFilter = {
      ...NO_TONIGHT_FILTER,
      mediaType: "movie",
      maxRuntimeMinutes: 30,
    };
    expect(findFilterToRelax([createCandidate(1)], filter)).toBe("maxRuntimeMinutes");
  });

  test("returns undefined if relaxing one filter is not enough", () => {
    const filter: TonightFilter = { ...NO_TONIGHT_FILTER, mediaType: "tv", maxRuntimeMinutes: 30 };
    expect(findFilterToRelax([createCandidate(1)], filter)).toBeUndefined();
  });
});
