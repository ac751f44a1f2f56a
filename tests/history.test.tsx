import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { fireEvent, screen } from "expo-router/testing-library";

import { removeTitle } from "@/store/library-actions";

import type { NamedEntry } from "../dev/libraries/named-entries";
import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const ARRIVAL: NamedEntry = { name: "Arrival", list: "watched", userRating: 9, daysAgo: 1 };
const SEVERANCE: NamedEntry = { name: "Severance", list: "watched", markCount: 12, daysAgo: 3 };

test("opens from Library and lists a movie under its day", async () => {
  await renderApp({ path: "/library", library: [ARRIVAL] });
  await pressButton("History");
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Arrival, 2016 · Movie")).toBeOnTheScreen();
});

test.each([ARRIVAL, { ...SEVERANCE, markCount: 1 }])(
  "the watch date of $name can be changed",
  async (entry) => {
    await renderApp({ path: "/history", library: [entry] });
    await pressButton(/^Change date/);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, new Date(2024, 2, 5));
    await pressButton(/^Watched on/);
    expect(screen.getByRole("heading", { name: "Mar 5, 2024" })).toBeOnTheScreen();
  },
);

test("a watch date can be set to unknown", async () => {
  await renderApp({ path: "/history", library: [ARRIVAL] });
  await pressButton(/^Change date/);
  await pressButton("I don’t remember");
  expect(screen.getByRole("heading", { name: "Date unknown" })).toBeOnTheScreen();
});

test("the marks of a removed show are hidden", async () => {
  await renderApp({
    path: "/history",
    library: [SEVERANCE],
    prepare: ({ store }) => removeTitle(store, { mediaType: "tv", tmdbId: 95_396 }),
  });
  expect(screen.getByText("Nothing watched yet")).toBeOnTheScreen();
});

test("the empty state leads to Search", async () => {
  await renderApp({ path: "/history" });
  await pressButton("Search for a title");
  expect(screen).toHavePathname("/search");
});
