// Covers behaviour of a phone that the browser preview does not have.
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import type { Services } from "@/lib/services";

import { advanceTime } from "./support/clock";
import { navigateTo, pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const ARRIVAL_PATH = "/title/movie/329865";
const ARRIVAL_ROW_LABEL = /^Arrival, 2016, Movie/;

async function renderLibrary(services?: Partial<Services>): Promise<void> {
  await renderApp({ path: "/library", library: [{ name: "Arrival", list: "watched" }], services });
}

test("Title Detail gets its header menu after a long-press preview preloaded it", async () => {
  await renderLibrary();
  act(() => router.prefetch(ARRIVAL_PATH));
  await advanceTime();
  await navigateTo(ARRIVAL_PATH);
  expect(screen.getByRole("button", { name: "More actions" })).toBeOnTheScreen();
});

test("a row opens its title after a flick that ends before the next render", async () => {
  await renderLibrary();
  const { props } = screen.UNSAFE_root.find((element) => element.props.onSwipeableClose);
  act(() => void props.onSwipeableOpenStartDrag());
  act(() => void props.onSwipeableClose());
  await pressButton(ARRIVAL_ROW_LABEL);
  expect(screen).toHavePathname(ARRIVAL_PATH);
});

describe("with a screen reader", () => {
  async function moveTitleToWatchlist(): Promise<void> {
    await renderLibrary({
      subscribeToScreenReaderState(listener) {
        listener(true);
        return () => {};
      },
    });
    fireEvent(screen.getByRole("button", { name: ARRIVAL_ROW_LABEL }), "accessibilityAction", {
      nativeEvent: { actionName: "Move to Watchlist" },
    });
    await advanceTime();
  }

  test("a toast's announcement says where Undo is", async () => {
    await moveTitleToWatchlist();
    expect(jest.mocked(AccessibilityInfo).announceForAccessibility.mock.lastCall).toEqual([
      "Moved to Watchlist. Undo is at the bottom of the screen.",
    ]);
  });

  test("Undo is offered for 30 seconds", async () => {
    await moveTitleToWatchlist();
    await advanceTime(29_000);
    expect(screen.getByText("Undo")).toBeOnTheScreen();
    await advanceTime(1100);
    expect(screen.queryByText("Undo")).toBeNull();
  });
});
