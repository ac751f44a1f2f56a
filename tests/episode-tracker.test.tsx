import { screen } from "expo-router/testing-library";

import { SECOND_MS } from "@/core/dates/durations";

import { answerAlert, getAlert } from "./support/alerts";
import { advanceTime } from "./support/clock";
import { createAiredSeason } from "./support/episode-fixtures";
import {
  chooseMenuAction,
  goBack,
  navigateTo,
  pressButton,
  pressElement,
} from "./support/interactions";
import { renderApp } from "./support/render-app";
import { saveSeasons } from "./support/show-device";
import { DARK } from "./support/title-fixtures";

const SEVERANCE_PATH = "/episodes/95396";
const DARK_PATH = "/episodes/70523";

async function pressEpisode(season: number, episode: number): Promise<void> {
  const name = new RegExp(`^Season ${season} episode ${episode},`);
  await pressElement(screen.getByRole("checkbox", { name }));
}

function getCheckedEpisodeNumbers(): number[] {
  return screen
    .queryAllByRole("checkbox", { checked: true })
    .map(({ props }) => Number(/episode (\d+)/.exec(props.accessibilityLabel)?.[1]));
}

function expectTexts(...texts: string[]): void {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

describe("checking an episode", () => {
  test("acceptance check 5: accepting the prompt for S1E5 marks episodes 1 to 5", async () => {
    await renderApp({ path: SEVERANCE_PATH, library: [{ name: "Severance", list: "watchlist" }] });
    await pressEpisode(1, 5);
    expect(getAlert()?.title).toBe("Also mark the 4 earlier episodes?");
    await answerAlert("Mark earlier episodes");
    expect(getCheckedEpisodeNumbers()).toEqual([1, 2, 3, 4, 5]);
    expectTexts("5/19", "Watching");
  });

  test("declining the prompt marks only that episode", async () => {
    await renderApp({ path: SEVERANCE_PATH });
    await pressEpisode(1, 5);
    await answerAlert("Only this episode");
    expect(getCheckedEpisodeNumbers()).toEqual([5]);
  });

  test.each([
    ["always", [1, 2, 3]],
    ["never", [3]],
  ] as const)(
    "the setting %s marks episodes %j without a prompt",
    async (autoCompleteMode, expected) => {
      await renderApp({ path: SEVERANCE_PATH, settings: { autoCompleteMode } });
      await pressEpisode(1, 3);
      expect(getCheckedEpisodeNumbers()).toEqual(expected);
    },
  );

  test("unchecking keeps the other marks", async () => {
    await renderApp({ path: SEVERANCE_PATH, library: [{ name: "Severance", markCount: 3 }] });
    await pressEpisode(1, 2);
    expect(getCheckedEpisodeNumbers()).toEqual([1, 3]);
  });

  test("the first check adds the show to the Library with its progress", async () => {
    await renderApp({ path: SEVERANCE_PATH });
    await pressEpisode(1, 1);
    await navigateTo("/library");
    expectTexts("S1E2 · 1/19", "Watching");
  });

  test("four taps from Title Detail mark every episode through S3E5", async () => {
    await renderApp({ path: "/title/tv/70523" });
    await pressButton("Episodes");
    await pressButton(/^Season 3,/);
    await pressEpisode(3, 5);
    await answerAlert("Mark earlier episodes");
    expectTexts("23/26");
  });
});

describe("Next up", () => {
  test("marks the next episode and moves on to the following season, offline too", async () => {
    await renderApp({
      path: SEVERANCE_PATH,
      library: [{ name: "Severance", markCount: 8 }],
      isOnline: false,
    });
    await pressButton("Mark S1E9 watched");
    expectTexts("9/19", "Mark S2E1 watched");
  });

  test("acceptance check 6: a new season returns a caught-up show to Watching", async () => {
    const { catalog } = await renderApp({
      path: "/library",
      library: [{ name: "Severance", markCount: 19 }],
    });
    await navigateTo(SEVERANCE_PATH);
    expectTexts("Caught up");
    await goBack();
    catalog.addAiredSeason(95396);
    await navigateTo(SEVERANCE_PATH);
    expectTexts("Watching", "Next up · S3E1");
  });

  test.each([
    ["The Bear", 136315, "Next episode: Tomorrow"],
    ["Shōgun", 126308, "Season 2 has no air date yet"],
    ["Dark", 70523, "This show has ended"],
  ])("says what follows when %s (%i) is caught up: %s", async (name, tmdbId, expected) => {
    await renderApp({ path: `/episodes/${tmdbId}`, library: [{ name, markCount: Infinity }] });
    expectTexts("Caught up", expected);
  });
});

describe("bulk actions", () => {
  test("Mark season watched marks that season only", async () => {
    await renderApp({ path: SEVERANCE_PATH });
    await pressButton("Mark season watched");
    expectTexts("9/19");
  });

  test("Mark season unwatched keeps the other seasons", async () => {
    await renderApp({ path: SEVERANCE_PATH, library: [{ name: "Severance", markCount: 19 }] });
    await pressButton("Mark season unwatched");
    expectTexts("9/19");
  });

  test("Mark all episodes leaves unaired episodes unchecked", async () => {
    await renderApp({ path: "/episodes/95480", library: [{ name: "Slow Horses", markCount: 30 }] });
    await chooseMenuAction("Episode actions", "Mark all episodes");
    expect(getCheckedEpisodeNumbers()).toEqual([1, 2, 3]);
  });

  test("Undo restores the marks from before a bulk action", async () => {
    await renderApp({ path: SEVERANCE_PATH, library: [{ name: "Severance", markCount: 2 }] });
    await pressButton("Mark season watched");
    await pressButton("Undo");
    expect(getCheckedEpisodeNumbers()).toEqual([1, 2]);
  });

  test("Stop watching keeps the progress", async () => {
    await renderApp({ path: SEVERANCE_PATH, library: [{ name: "Severance", markCount: 2 }] });
    await chooseMenuAction("Episode actions", "Stop watching");
    expectTexts("Stopped", "2/19");
  });
});

describe("a long show", () => {
  const options = { path: "/episodes/37854", library: [{ name: "One Piece", markCount: 900 }] };

  test("opens at the current season", async () => {
    await renderApp(options);
    expect(screen.getByRole("button", { name: /^Season 21,/ })).toBeExpanded();
    expect(screen.queryByText("Season 1")).toBeNull();
  });

  test("shows the earlier seasons on request", async () => {
    await renderApp(options);
    await pressButton("Show 20 earlier seasons");
    expectTexts("Season 1", "61/61");
  });

  test("mounts a bounded number of rows", async () => {
    await renderApp(options);
    expect(screen.getAllByRole("checkbox").length).toBeLessThan(30);
  });
});

describe("loading and failures", () => {
  test("shows a skeleton until the episodes arrive", async () => {
    await renderApp({ path: SEVERANCE_PATH, prepare: ({ catalog }) => catalog.setFault("late") });
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("recovers from a failed request with Try again", async () => {
    const app = await renderApp({
      path: SEVERANCE_PATH,
      prepare: ({ catalog }) => catalog.setFault("server-error"),
    });
    await advanceTime(SECOND_MS);
    app.catalog.setFault("none");
    await pressButton("Try again");
    expectTexts("0/19");
  });

  test("explains that a show without stored episodes needs a connection", async () => {
    await renderApp({ path: "/library", isOnline: false });
    await navigateTo(SEVERANCE_PATH);
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  test("shows no total until a missing season has been retried", async () => {
    const app = await renderApp({
      path: DARK_PATH,
      library: [{ name: "Dark", markCount: 2 }],
      prepare: ({ store, catalog }) => {
        saveSeasons(store, DARK, createAiredSeason(1, 2), { season: 2, episodes: null });
        catalog.setFault("unauthorized");
      },
    });
    expectTexts("Watching", "2 watched");
    app.catalog.setFault("none");
    await pressButton("Try Season 2 again");
    expectTexts("2/26");
  });

  test("an invalid id opens the not-found screen", async () => {
    await renderApp({ path: "/episodes/abc" });
    expectTexts("Page not found");
  });
});

describe("the Episodes button", () => {
  const options = { path: "/title/tv/95396", library: [{ name: "Severance", markCount: 19 }] };

  test("finds a new season when a library show opens", async () => {
    await renderApp({ ...options, prepare: ({ catalog }) => catalog.addAiredSeason(95396) });
    expect(screen.getByRole("button", { name: /^Episodes/ })).toHaveAccessibleName(
      "Episodes, Watching, 19 of 27 episodes watched, next season 3 episode 1",
    );
  });

  test("keeps Title Detail at two requests", async () => {
    const { requests } = await renderApp(options);
    await advanceTime(5 * SECOND_MS);
    expect(requests.filter(({ pathname }) => pathname === "/3/tv/95396")).toHaveLength(2);
  });
});
