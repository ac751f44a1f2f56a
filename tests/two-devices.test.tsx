import { screen } from "expo-router/testing-library";

import { MINUTE_MS, SECOND_MS } from "@/core/dates/durations";
import { addTitle } from "@/store/library-actions";
import { libraryItemsAtom } from "@/store/library-atoms";

import { answerAlert } from "./support/alerts";
import { advanceTime } from "./support/clock";
import {
  chooseMenuAction,
  pressButton,
  selectTab,
  setAppState,
  swipeRow,
  typeInSearchBar,
  goBack,
  navigateTo,
} from "./support/interactions";
import { getLibraryTitles } from "./support/library-rows";
import { renderApp } from "./support/render-app";
import { TestDevice } from "./support/test-device";
import { ARRIVAL } from "./support/title-fixtures";

const UPLOAD_DELAY_MS = 2 * SECOND_MS;

test("acceptance check 10: a title added on this device reaches the other device", async () => {
  const app = await renderApp({ path: "/search" });
  const otherDevice = new TestDevice(app.cloud);

  await typeInSearchBar("arrival");
  await chooseMenuAction("Add Arrival", "Watchlist");
  await advanceTime(UPLOAD_DELAY_MS);
  await otherDevice.sync();

  expect(otherDevice.getTitles()).toEqual(["Arrival"]);
});

test("acceptance check 10: a title added on the other device appears within a minute", async () => {
  const app = await renderApp({ path: "/library" });
  const otherDevice = new TestDevice(app.cloud);

  addTitle(otherDevice.store, ARRIVAL, "watched");
  await otherDevice.sync();
  await advanceTime(MINUTE_MS);

  expect(getLibraryTitles()).toEqual(["Arrival"]);
});

test("acceptance check 10: a title removed on this device disappears from the device that added it", async () => {
  const app = await renderApp({ path: "/library" });
  const otherDevice = new TestDevice(app.cloud);
  addTitle(otherDevice.store, ARRIVAL, "watched");
  await otherDevice.sync();
  await advanceTime(MINUTE_MS);

  await swipeRow(screen.getByText("Arrival"));
  await pressButton("Remove");
  await answerAlert("Remove");
  await advanceTime(UPLOAD_DELAY_MS);
  await otherDevice.sync();

  expect(otherDevice.getTitles()).toEqual([]);
});

test("the other device's changes appear as soon as the app returns to the foreground", async () => {
  const app = await renderApp({ path: "/library" });
  const otherDevice = new TestDevice(app.cloud);
  await setAppState("background");
  addTitle(otherDevice.store, ARRIVAL, "watched");
  await otherDevice.sync();

  await setAppState("active");

  expect(getLibraryTitles()).toEqual(["Arrival"]);
});

test("acceptance check 11: an add and a move made in airplane mode sync after reconnecting", async () => {
  const app = await renderApp({ path: "/library", library: [{ name: "Her", list: "watched" }] });
  const otherDevice = new TestDevice(app.cloud);
  await navigateTo(`/title/movie/${ARRIVAL.tmdbId}`);

  await app.setOnline(false);
  await pressButton(/Watched$/);
  await goBack();
  await swipeRow(screen.getByText("Her"));
  await pressButton("Move to Watchlist");
  await advanceTime(MINUTE_MS);
  await selectTab("Settings");
  expect(screen.getByText("2 changes waiting")).toBeOnTheScreen();

  await app.setOnline(true);
  await otherDevice.sync();

  const items = [...otherDevice.store.get(libraryItemsAtom).values()];
  const listsByTitle = Object.fromEntries(items.map(({ title, list }) => [title, list]));
  expect(listsByTitle).toEqual({ Arrival: "watched", Her: "watchlist" });
});
