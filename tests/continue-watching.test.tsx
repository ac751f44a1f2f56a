import { screen } from "expo-router/testing-library";

import { DAY_MS } from "@/core/dates/durations";

import { pressButton, pressElement, selectTab, setAppState } from "./support/interactions";
import { renderApp } from "./support/render-app";

const SEVERANCE = { name: "Severance", markCount: 12, daysAgo: 1 };

function getCheckButtonLabels(): string[] {
  return screen
    .queryAllByRole("button", { name: /^Mark .+ watched$/ })
    .map(({ props }) => props.accessibilityLabel);
}

test("lists Watching shows by latest activity", async () => {
  await renderApp({
    library: [
      { name: "Shōgun", markCount: 6, daysAgo: 5 },
      SEVERANCE,
      { name: "Dark", markCount: 26 },
      { name: "Breaking Bad", markCount: 3, isStopped: true },
    ],
  });
  expect(getCheckButtonLabels()).toEqual([
    "Mark Severance season 2 episode 4 watched",
    "Mark Shōgun season 1 episode 7 watched",
  ]);
});

test("one tap marks the next episode, offline too", async () => {
  await renderApp({ library: [SEVERANCE], isOnline: false });
  await pressButton("Mark Severance season 2 episode 4 watched");
  expect(getCheckButtonLabels()).toEqual(["Mark Severance season 2 episode 5 watched"]);
});

test("a checked card moves to the front only after the user has left Home", async () => {
  await renderApp({ library: [SEVERANCE, { name: "Shōgun", markCount: 6, daysAgo: 5 }] });
  await pressButton("Mark Shōgun season 1 episode 7 watched");
  expect(getCheckButtonLabels()[1]).toBe("Mark Shōgun season 1 episode 8 watched");
  await selectTab("Library");
  await selectTab("Home");
  expect(getCheckButtonLabels()[0]).toBe("Mark Shōgun season 1 episode 8 watched");
});

test("Undo restores the card of a show whose last episode was marked", async () => {
  await renderApp({ library: [{ name: "Dark", markCount: 25 }] });
  await pressButton("Mark Dark season 3 episode 8 watched");
  expect(screen.queryByText("Continue watching")).toBeNull();
  await pressButton("Undo");
  expect(getCheckButtonLabels()).toEqual(["Mark Dark season 3 episode 8 watched"]);
});

test("a tap dismisses the toast that covers a checked card", async () => {
  await renderApp({ library: [SEVERANCE] });
  await pressButton("Mark Severance season 2 episode 4 watched");
  await pressElement(screen.getByText("Marked S2E4 watched"));
  expect(screen.queryByText("Undo")).toBeNull();
});

test("a card opens Title Detail", async () => {
  await renderApp({ library: [SEVERANCE] });
  await pressButton(/^Severance, Watching/);
  expect(screen).toHavePathname("/title/tv/95396");
});

test("a caught-up show returns on its next air date, offline too", async () => {
  await renderApp({ library: [{ name: "The Bear", markCount: 38 }], isOnline: false });
  expect(getCheckButtonLabels()).toEqual([]);
  jest.setSystemTime(jest.now() + DAY_MS);
  await setAppState("active");
  expect(getCheckButtonLabels()).toEqual(["Mark The Bear season 5 episode 1 watched"]);
});
