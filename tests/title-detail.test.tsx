import { fireEvent, screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";

import { answerAlert } from "./support/alerts";
import { advanceTime } from "./support/clock";
import { getHeadings } from "./support/headings";
import {
  chooseMenuAction,
  goBack,
  navigateTo,
  pressButton,
  pressElement,
  typeInSearchBar,
} from "./support/interactions";
import { renderApp } from "./support/render-app";

const ARRIVAL_PATH = "/title/movie/329865";
const DARK_PATH = "/title/tv/70523";

function getLinkLabels(name: RegExp): string[] {
  return screen.getAllByRole("link", { name }).map(({ props }) => props.accessibilityLabel);
}

/** Jest has no layout, and without one the row mounts only its first cards. */
async function layOutCreditsRow(): Promise<void> {
  const firstCard = screen.getByText("Amy Adams");
  fireEvent.scroll(firstCard, {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 1300, height: 150 },
      layoutMeasurement: { width: 1300, height: 150 },
    },
  });
  fireEvent(firstCard, "contentSizeChange", 1300, 150);
  await advanceTime(200);
}

describe("heading", () => {
  test("a movie shows its tagline, rating, year, runtime and genres", async () => {
    await renderApp({ path: ARRIVAL_PATH });
    expect(screen.getByText("Every answer begins with a word.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Community rating 7.6 out of 10")).toBeOnTheScreen();
    expect(screen.getByText("2016 · 1h 56m")).toBeOnTheScreen();
    expect(screen.getByText("Drama, Science Fiction, Mystery")).toBeOnTheScreen();
  });

  test("a show has a season count instead of a runtime", async () => {
    await renderApp({ path: DARK_PATH });
    expect(screen.getByText("2017 · 3 seasons")).toBeOnTheScreen();
  });
});

describe("lists", () => {
  test("a list button adds the title and becomes selected", async () => {
    await renderApp({ path: ARRIVAL_PATH });
    await pressButton("Watchlist");
    expect(screen.getByRole("button", { selected: true })).toHaveTextContent("Watchlist");
  });

  test("the other list's button moves the title", async () => {
    await renderApp({ path: ARRIVAL_PATH, library: [{ name: "Arrival", list: "watchlist" }] });
    await pressButton("Watched");
    expect(screen.getByRole("button", { selected: true })).toHaveTextContent("Watched");
  });

  test("a confirmed removal can be undone", async () => {
    await renderApp({ path: ARRIVAL_PATH, library: [{ name: "Arrival", list: "watchlist" }] });
    await chooseMenuAction("More actions", "Remove");
    await answerAlert("Remove");
    expect(screen.queryByRole("button", { selected: true })).toBeNull();

    await pressButton("Undo");
    expect(screen.getByRole("button", { selected: true })).toHaveTextContent("Watchlist");
  });
});

test("Share offers the title and its TMDB page", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderApp({ path: ARRIVAL_PATH });
  await chooseMenuAction("More actions", "Share");
  expect(share).toHaveBeenCalledWith({
    message: "Arrival\nhttps://www.themoviedb.org/movie/329865",
  });
});

describe("cast and crew", () => {
  test("acceptance check 7: a person with several roles appears once, with the roles joined", async () => {
    await renderApp({ path: ARRIVAL_PATH });
    await layOutCreditsRow();
    expect(screen.getAllByText("Eric Heisserer")).toHaveLength(1);
    expect(screen.getByText("Screenplay, Executive Producer")).toBeOnTheScreen();
  });

  test("See all opens a list that can be searched by job", async () => {
    await renderApp({ path: ARRIVAL_PATH });
    await pressButton("See all cast and crew");
    await typeInSearchBar("composer");
    expect(screen.getByText("Jóhann Jóhannsson")).toBeOnTheScreen();
    expect(screen.queryByText("Amy Adams")).toBeNull();
  });
});

describe("where to watch", () => {
  test("acceptance check 9: Stream, Rent and Buy show GB's providers, which open the offer link", async () => {
    await renderApp({ path: ARRIVAL_PATH, settings: { region: "GB" } });
    expect(getLinkLabels(/^Stream/)).toContain("Stream on Netflix");
    expect(getLinkLabels(/^Rent/)).toContain("Rent on Sky Store");
    expect(getLinkLabels(/^Buy/)).toContain("Buy on Sky Store");

    await pressElement(screen.getByRole("link", { name: "Stream on Netflix" }));
    expect(openBrowserAsync).toHaveBeenCalledWith(
      "https://www.themoviedb.org/movie/329865/watch?locale=GB",
    );
  });

  test("offers are attributed to JustWatch", async () => {
    await renderApp({ path: ARRIVAL_PATH });
    expect(screen.getByText("Data by provider JustWatch")).toBeOnTheScreen();
  });

  test("the user's own service comes first", async () => {
    const primeVideoId = 9;
    await renderApp({
      path: ARRIVAL_PATH,
      settings: { region: "GB", providerIds: [primeVideoId] },
    });
    expect(getLinkLabels(/^Stream/)).toEqual([
      "Stream on Amazon Prime Video, one of your services",
      "Stream on Netflix",
    ]);
  });

  test("choosing another region shows its offers", async () => {
    await renderApp({ path: ARRIVAL_PATH });
    await pressButton("United States, change region");
    await typeInSearchBar("uk");
    await pressElement(screen.getByRole("radio", { name: "United Kingdom" }));
    expect(getLinkLabels(/^Rent/)).toContain("Rent on Sky Store");
  });

  test("the region can be changed offline", async () => {
    const app = await renderApp({ path: ARRIVAL_PATH });
    await app.setOnline(false);
    await pressButton("United States, change region");
    await typeInSearchBar("germ");
    await pressElement(screen.getByRole("radio", { name: "Germany" }));
    expect(screen.getByRole("button", { name: "Germany, change region" })).toBeOnTheScreen();
  });
});

test("a trailer opens in the in-app browser", async () => {
  await renderApp({ path: ARRIVAL_PATH });
  await pressElement(screen.getByRole("link", { name: "Play Official Trailer" }));
  expect(openBrowserAsync).toHaveBeenCalledWith(
    "https://www.youtube.com/watch?v=movie-329865-trailer",
  );
});

test("a title without trailers or offers has neither section", async () => {
  await renderApp({ path: "/title/movie/14337" });
  expect(getHeadings()).toEqual(["Primer", "Cast and crew", "More like this"]);
});

test("going back from a related title returns to the first", async () => {
  await renderApp({ path: ARRIVAL_PATH });
  await pressElement(screen.getByLabelText(/^Contact, 1997/));
  expect(getHeadings()[0]).toBe("Contact");

  await goBack();
  expect(getHeadings()[0]).toBe("Arrival");
});

describe("requests", () => {
  test.each([
    ["a movie", 1, ARRIVAL_PATH],
    ["a library show", 2, DARK_PATH],
  ])("opening %s has a request count of %d", async (_description, expectedCount, path) => {
    const { requests } = await renderApp({
      path: "/library",
      library: [{ name: "Dark", list: "watched" }],
    });
    await advanceTime(10_000);
    const earlierCount = requests.length;

    await navigateTo(path);
    await advanceTime(10_000);
    expect(requests.slice(earlierCount)).toHaveLength(expectedCount);
  });
});
