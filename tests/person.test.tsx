import { screen } from "expo-router/testing-library";

import { createTmdbConfig } from "@/catalog/catalog-config";

import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const AMY_ADAMS_PATH = "/person/9273";

function getEntryTitles(): string[] {
  return screen
    .getAllByLabelText(/, \d{4}/)
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);
}

test("acceptance check 8: a person opened from the cast has titles with roles and library badges", async () => {
  await renderApp({ path: "/title/movie/329865", library: [{ name: "Arrival", list: "watched" }] });
  await pressButton("Amy Adams, Louise Banks");

  expect(screen.getByText("2016 · Louise Banks")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Arrival/ })).toHaveTextContent(/Watched/);
  expect(screen.getByRole("button", { name: "Her, 2013, Amy" })).not.toHaveTextContent(/Watch/);
});

test("the seen count includes Watched titles only", async () => {
  await renderApp({
    path: AMY_ADAMS_PATH,
    library: [
      { name: "Arrival", list: "watched" },
      { name: "Her", list: "watched" },
      { name: "Nocturnal Animals", list: "watchlist" },
    ],
  });
  expect(screen.getByText("Acting · You’ve seen 2 titles")).toBeOnTheScreen();
});

test.each([
  ["Shows", ["Sharp Objects"]],
  ["In my library", ["Her"]],
])("the %s chip leaves %j", async (chipLabel, expectedTitles) => {
  await renderApp({ path: AMY_ADAMS_PATH, library: [{ name: "Her", list: "watchlist" }] });
  await pressButton(chipLabel);
  expect(getEntryTitles()).toEqual(expectedTitles);
});

test("a chip without matches offers to show all titles", async () => {
  await renderApp({ path: AMY_ADAMS_PATH });
  await pressButton("In my library");
  await pressButton("Show all");
  expect(getEntryTitles()).toContain("Arrival");
});

test("a filmography of 1,000 titles mounts fewer than 40 rows", async () => {
  const cast = Array.from({ length: 1000 }, (_, index) => ({
    media_type: "movie",
    id: index + 1,
    title: `Movie ${index + 1}`,
    release_date: "2020-01-01",
  }));
  const person = { id: 1, name: "Ann Lee", combined_credits: { cast, crew: [] } };
  const catalog = { ...createTmdbConfig("test-token"), fetch: async () => Response.json(person) };

  await renderApp({ path: "/person/1", services: { catalog } });
  expect(getEntryTitles().length).toBeLessThan(40);
});
