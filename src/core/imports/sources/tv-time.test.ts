import { readLines } from "#tests/support/import-fixtures";

const TRACKING_FILE_NAME = "tracking-prod-records-v2.csv";
const SHOW_HEADER = "key,series_name,s_id,is_followed,is_for_later,is_archived";

test("reads an episode from whichever column alias is filled", async () => {
  const { rows } = await readLines(
    TRACKING_FILE_NAME,
    "key,series_name,s_id,s_no,season_number,ep_no,episode_id,created_at",
    "rewatch-episode-a-1,Dark,334824,,2,3,77,2024-03-05 20:00:00",
  );
  expect(rows).toMatchObject([
    {
      title: { tvdbId: 334824 },
      episode: { season: 2, episode: 3, tvdbId: 77 },
      watchedAt: Date.UTC(2024, 2, 5, 20),
    },
  ]);
});

test.each([
  ["true,false,false", "watchlist"],
  ["false,true,false", "watchlist"],
  ["TRUE,FALSE,TRUE", "stopped"],
])("reads the show flags %s as %s", async (flags, kind) => {
  const { rows } = await readLines(
    TRACKING_FILE_NAME,
    SHOW_HEADER,
    `user-series-a,Dark,334824,${flags}`,
  );
  expect(rows).toMatchObject([{ kind }]);
});

test("skips a show that is no longer followed", async () => {
  const { skippedRows } = await readLines(
    TRACKING_FILE_NAME,
    SHOW_HEADER,
    "user-series-a,Dark,334824,false,false,false",
  );
  expect(skippedRows).toMatchObject([{ reason: { code: "notFollowed" } }]);
});

test("identifies the show by the episode id in a 2020 export", async () => {
  const { rows } = await readLines(
    "seen_episode.csv",
    "episode_id,created_at",
    "77,2020-03-05 20:00:00 +0000 UTC",
  );
  expect(rows).toMatchObject([{ title: { tvdbEpisodeId: 77 }, episode: { tvdbId: 77 } }]);
});

test("reads a watched movie with its release year", async () => {
  const { rows } = await readLines(
    "tracking-prod-records.csv",
    "type,movie_name,release_date,created_at",
    "watch,Heat,1995-12-15 00:00:00,2024-03-05 20:00:00",
  );
  expect(rows).toMatchObject([
    { kind: "watched", title: { name: "Heat", year: 1995, mediaType: "movie" } },
  ]);
});
