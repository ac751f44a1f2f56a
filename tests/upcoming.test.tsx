import { screen } from "expo-router/testing-library";

import type { NamedEntry } from "../dev/libraries/named-entries";
import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const THE_BEAR: NamedEntry = { name: "The Bear", markCount: 38 };
const UNRELEASED_MOVIE: NamedEntry = { name: "Dune: Part Three", list: "watchlist" };

test("Home shows only the next episode of a show", async () => {
  await renderApp({ library: [THE_BEAR] });
  expect(screen.getByRole("button", { name: /^The Bear, S5/ })).toHaveAccessibleName(
    "The Bear, S5E1 · Season premiere, Tomorrow",
  );
});

test("See all lists the later episodes too", async () => {
  await renderApp({ library: [THE_BEAR] });
  await pressButton("See all upcoming");
  expect(screen.getByText("S5E2 · Episode 2")).toBeOnTheScreen();
});

test("a Watchlist movie appears under its release date", async () => {
  await renderApp({ path: "/upcoming", library: [UNRELEASED_MOVIE] });
  expect(screen.getByText("In 12 days")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Dune: Part Three, Movie release" })).toBeOnTheScreen();
});

test("the saved dates stay available offline", async () => {
  await renderApp({ path: "/upcoming", library: [THE_BEAR], isOnline: false });
  expect(screen.getByText("Showing saved dates")).toBeOnTheScreen();
  expect(screen.getByText("S5E1 · Season premiere")).toBeOnTheScreen();
});

test("the empty state leads to Search", async () => {
  await renderApp({ path: "/upcoming" });
  expect(screen.getByText("Nothing coming up")).toBeOnTheScreen();
  await pressButton("Search for a title");
  expect(screen).toHavePathname("/search");
});
