import { createCandidate } from "#tests/support/recommendation-fixtures";
import { createItem } from "#tests/support/title-fixtures";
import { DAY_MS } from "@/core/dates/durations";
import { computeShowProgress } from "@/core/episodes/compute-show-progress";

import { formatAvailability, formatPickReason, formatPickTiming } from "./pick-text";

const NOW = new Date("2026-01-15T20:30:00").getTime();

describe("formatPickTiming", () => {
  test("adds the runtime to the current time", () => {
    expect(formatPickTiming(createCandidate(1, { runtimeMinutes: 106 }), NOW)).toMatch(
      /^1h 46m · Ends\s(10|22):16/,
    );
  });

  test("gives no end time for an unknown runtime", () => {
    expect(formatPickTiming(createCandidate(1, { runtimeMinutes: null }), NOW)).toBe(
      "Length unknown",
    );
  });
});

describe("formatAvailability", () => {
  test("does not present unknown availability as not streaming", () => {
    expect(formatAvailability({ kind: "unknown" })).toBe("Availability unknown");
  });
});

describe("formatPickReason", () => {
  test.each([
    { score: 2, expectedReason: "Because you rated Her 9" },
    { score: -1, expectedReason: "Added to your Watchlist 3 days ago" },
  ])("returns $expectedReason for the affinity $score", ({ score, expectedReason }) => {
    const item = createItem(1, { listChangedAt: NOW - 3 * DAY_MS });
    const seedItem = createItem(2, { title: "Her", userRating: 9 });
    const affinity = { key: item.key, score, seedItem, highestContribution: 2 };
    expect(formatPickReason(createCandidate(1, { item, affinity }), NOW)).toBe(expectedReason);
  });

  test("gives no date for an episode that was marked without one", () => {
    const progress = {
      ...computeShowProgress(null, [], "2026-01-15"),
      lastWatchedEpisode: { season: 2, episode: 3, watchedAt: null },
    };
    expect(formatPickReason(createCandidate(1, { progress }), NOW)).toBe("You watched S2E3");
  });
});
