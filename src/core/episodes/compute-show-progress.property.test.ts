import fc from "fast-check";

import {
  createDatedSeason,
  createMarks,
  PAST_DATE,
  TODAY,
  TOMORROW,
} from "#tests/support/episode-fixtures";

import { computeShowProgress } from "./compute-show-progress";
import { formatEpisodeCode } from "./episode";
import { getAiredEpisodes } from "./episode-list";

const PARAMETERS = { seed: 20_270_108, numRuns: 1000 };

const airDatesArbitrary = fc.array(fc.constantFrom(PAST_DATE, TODAY, TOMORROW, null), {
  maxLength: 5,
});

const episodeListArbitrary = fc.record({
  hasEnded: fc.boolean(),
  seasons: fc
    .array(fc.option(airDatesArbitrary, { freq: 10 }), { maxLength: 4 })
    .map((seasons) =>
      seasons.map((airDates, season) =>
        airDates ? createDatedSeason(season, airDates) : { season, episodes: null },
      ),
    ),
});

// The ranges exceed the list's, so some marks belong to episodes that do not exist.
const marksArbitrary = fc
  .uniqueArray(
    fc.record({ season: fc.nat(4), episode: fc.integer({ min: 1, max: 6 }), hasId: fc.boolean() }),
    { selector: formatEpisodeCode, maxLength: 30, size: "max" },
  )
  .map((refs) =>
    refs.flatMap(({ season, episode, hasId }) =>
      createMarks(season, [episode], hasId ? {} : { episodeId: null }),
    ),
  );

test("never counts more watched episodes than have aired", () => {
  fc.assert(
    fc.property(episodeListArbitrary, marksArbitrary, (episodeList, marks) => {
      const { watchedCount, totalAired } = computeShowProgress(episodeList, marks, TODAY);
      fc.pre(totalAired !== null);
      expect(watchedCount).toBeLessThanOrEqual(totalAired);
    }),
    PARAMETERS,
  );
});

test("always chooses a next episode that is aired and unmarked", () => {
  fc.assert(
    fc.property(episodeListArbitrary, marksArbitrary, (episodeList, marks) => {
      const { nextEpisode } = computeShowProgress(episodeList, marks, TODAY);
      fc.pre(nextEpisode !== null);
      expect(getAiredEpisodes(episodeList, TODAY)).toContain(nextEpisode);
      expect(marks.map(formatEpisodeCode)).not.toContain(formatEpisodeCode(nextEpisode));
    }),
    PARAMETERS,
  );
});
