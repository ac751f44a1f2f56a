import { createCache } from "#tests/support/recommendation-fixtures";
import { createItem, createMetadata } from "#tests/support/title-fixtures";
import { computeShowProgress } from "@/core/episodes/compute-show-progress";
import type { ShowProgress } from "@/core/episodes/show-progress";
import type { LibraryItem } from "@/core/library/library-item";

import { createTasteProfile } from "./taste-profile";
import {
  rankTonightCandidates,
  type TonightCandidate,
  type TonightSources,
} from "./tonight-candidates";

const TODAY = "2026-03-10";

const WATCHING_PROGRESS: ShowProgress = {
  ...computeShowProgress(null, [], TODAY),
  status: "watching",
  lastActivityAt: 1,
  nextEpisode: {
    season: 2,
    episode: 4,
    episodeId: 204,
    name: "",
    airDate: "2026-01-01",
    runtimeMinutes: 50,
    stillPath: null,
  },
};

function rankCandidates(
  items: LibraryItem[],
  sources: Partial<TonightSources> = {},
): TonightCandidate[] {
  return rankTonightCandidates(createTasteProfile({ items }), {
    lists: new Map(),
    showProgressById: new Map(),
    findMetadata: () => createMetadata(),
    today: TODAY,
    ...sources,
  });
}

function getCandidateIds(items: LibraryItem[], sources: Partial<TonightSources> = {}): number[] {
  return rankCandidates(items, sources).map(({ item }) => item.tmdbId);
}

describe("rankTonightCandidates", () => {
  test("includes Watchlist movies and no watched movie", () => {
    expect(getCandidateIds([createItem(1, { list: "watchlist" }), createItem(2)])).toEqual([1]);
  });

  test("omits a movie that is released tomorrow", () => {
    const metadata = createMetadata({ releaseDate: "2026-03-11" });
    expect(
      getCandidateIds([createItem(1, { list: "watchlist" })], { findMetadata: () => metadata }),
    ).toEqual([]);
  });

  test("includes a movie without metadata only if its year is over", () => {
    const items = [2025, 2026, null].map((releaseYear, index) =>
      createItem(index + 1, { list: "watchlist", releaseYear }),
    );
    expect(getCandidateIds(items, { findMetadata: () => null })).toEqual([1]);
  });

  test("gives a show the runtime of its next episode", () => {
    const showProgressById = new Map([[1, WATCHING_PROGRESS]]);
    const [candidate] = rankCandidates([createItem(1, { mediaType: "tv" })], { showProgressById });
    expect(candidate?.runtimeMinutes).toBe(50);
  });

  test("omits a stopped show", () => {
    const items = [createItem(1, { mediaType: "tv", isStopped: true })];
    expect(getCandidateIds(items, { showProgressById: new Map([[1, WATCHING_PROGRESS]]) })).toEqual(
      [],
    );
  });

  test("includes a show without marks only if it is on the Watchlist", () => {
    const unstarted: ShowProgress = { ...WATCHING_PROGRESS, status: "none" };
    const items = [
      createItem(1, { mediaType: "tv", list: "watchlist" }),
      createItem(2, { mediaType: "tv" }),
    ];
    const showProgressById = new Map([1, 2].map((id) => [id, unstarted]));
    expect(getCandidateIds(items, { showProgressById })).toEqual([1]);
  });

  test("does not give a movie the progress of a show with the same id", () => {
    const showProgressById = new Map([[1, WATCHING_PROGRESS]]);
    const [candidate] = rankCandidates([createItem(1, { list: "watchlist" })], {
      showProgressById,
    });
    expect(candidate?.episode).toBeNull();
  });

  test("orders started shows by their latest activity", () => {
    const items = [1, 2].map((id) => createItem(id, { mediaType: "tv" }));
    const showProgressById = new Map([
      [1, { ...WATCHING_PROGRESS, lastActivityAt: 9 }],
      [2, WATCHING_PROGRESS],
    ]);
    expect(getCandidateIds(items, { showProgressById })).toEqual([1, 2]);
  });

  test("orders the Watchlist by affinity and then by community rating", () => {
    const watchlist = [5, 9, 7].map((voteAverage, index) =>
      createItem(index + 1, { list: "watchlist", voteAverage }),
    );
    const { lists } = createCache({ 4: [1] });
    expect(getCandidateIds([...watchlist, createItem(4)], { lists })).toEqual([1, 2, 3]);
  });
});
