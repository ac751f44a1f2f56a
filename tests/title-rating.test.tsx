import { act, fireEvent, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { advanceTime } from "./support/clock";
import { pressButton } from "./support/interactions";
import { renderApp, type RenderedApp } from "./support/render-app";

const ARRIVAL_PATH = "/title/movie/329865";
const STAR_WIDTH = 34;

function renderTitleRatedSix(): Promise<RenderedApp> {
  return renderApp({
    path: ARRIVAL_PATH,
    library: [{ name: "Arrival", list: "watched", userRating: 6 }],
  });
}

function expectRatingText(text: string): void {
  expect(screen.getByRole("adjustable", { name: "Your rating" })).toHaveAccessibilityValue({
    text,
  });
}

/** `position` is measured in stars from the left edge. */
async function tapStars(position: number): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId("rating-tap"), [
      { state: State.ACTIVE, x: position * STAR_WIDTH },
    ]),
  );
  await advanceTime();
}

async function dragAlongStars(startPosition: number, endPosition: number): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId("rating-drag"), [
      { state: State.BEGAN, x: startPosition * STAR_WIDTH },
      { state: State.ACTIVE, x: startPosition * STAR_WIDTH },
      { x: endPosition * STAR_WIDTH },
      { state: State.END, x: endPosition * STAR_WIDTH },
    ]),
  );
  await advanceTime();
}

test("a tap on the left half of the fourth star rates 7", async () => {
  await renderTitleRatedSix();
  await tapStars(3.25);
  expectRatingText("7 out of 10");
});

test("a drag saves the rating at which it ends", async () => {
  const app = await renderTitleRatedSix();
  await dragAlongStars(1, 4.25);
  await app.restart();
  expectRatingText("9 out of 10");
});

test("VoiceOver adjusts the rating by one point", async () => {
  await renderTitleRatedSix();
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expectRatingText("5 out of 10");
});

test("a rating can be cleared", async () => {
  await renderTitleRatedSix();
  await pressButton("Clear rating");
  expectRatingText("Not rated");
});

test("rating a title outside the library adds it to Watched", async () => {
  await renderApp({ path: ARRIVAL_PATH });
  await tapStars(4);
  expect(screen.getByRole("button", { name: "Watched" })).toBeSelected();
});
