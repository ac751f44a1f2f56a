import { screen, within } from "expo-router/testing-library";

import { dismissTitle } from "@/store/library-actions";

import {
  chooseMenuAction,
  goBack,
  pressButton,
  pressElement,
  selectTab,
} from "./support/interactions";
import { getLibraryTitles } from "./support/library-rows";
import { renderApp } from "./support/render-app";
import { HEAT } from "./support/title-fixtures";

function expectRowValue(label: string, value: string): void {
  const row = screen.getByRole("button", { name: label });
  expect(within(row).getByText(value)).toBeOnTheScreen();
}

async function chooseSetting(rowLabel: string, optionLabel: string): Promise<void> {
  await pressButton(rowLabel);
  await pressElement(screen.getByRole("radio", { name: optionLabel }));
  await goBack();
}

test("each row shows its current value", async () => {
  await renderApp({
    path: "/settings",
    settings: {
      region: "GB",
      providerIds: [8, 9],
      defaultSort: "rating",
      autoCompleteMode: "never",
    },
    prepare: ({ store }) => dismissTitle(store, HEAT),
  });
  expectRowValue("Region", "United Kingdom");
  expectRowValue("My services", "2");
  expectRowValue("Default sort", "Rating");
  expectRowValue("Mark earlier episodes", "Never");
  expectRowValue("Not interested", "1");
});

test.each([
  ["Region", "/region"],
  ["My services", "/services"],
  ["Not interested", "/not-interested"],
  ["Import", "/import"],
  ["Privacy", "/privacy"],
])("the %s row opens %s", async (label, pathname) => {
  await renderApp({ path: "/settings" });
  await pressButton(label);
  expect(screen).toHavePathname(pathname);
});

test("the auto-complete mode survives a restart", async () => {
  const app = await renderApp({ path: "/settings", isOnline: false });
  await chooseSetting("Mark earlier episodes", "Always");
  await app.restart();
  expectRowValue("Mark earlier episodes", "Always");
});

test("the attribution has TMDB's prescribed notice and credits JustWatch", async () => {
  await renderApp({ path: "/settings" });
  const notice =
    "This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.";
  expect(screen.getByRole("link", { name: notice })).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: /JustWatch/ })).toBeOnTheScreen();
});

describe("Default sort", () => {
  const library = [
    { name: "Her", daysAgo: 1 },
    { name: "Sicario", daysAgo: 2 },
    { name: "Arrival", daysAgo: 3 },
  ];

  test.each([
    ["Title", ["Arrival", "Her", "Sicario"]],
    ["Release year", ["Arrival", "Sicario", "Her"]],
    ["Ascending", ["Arrival", "Sicario", "Her"]],
  ])("%s orders the Library after a restart", async (option, expected) => {
    const app = await renderApp({ path: "/settings", library });
    await chooseSetting("Default sort", option);
    await app.restart("/library");
    expect(getLibraryTitles()).toEqual(expected);
  });

  test("a new default replaces the sort that was selected in Library", async () => {
    await renderApp({ path: "/library", library });
    await chooseMenuAction(/^Sort by/, "Release year");
    await selectTab("Settings");
    await chooseSetting("Default sort", "Title");
    await selectTab("Library");
    expect(getLibraryTitles()).toEqual(["Arrival", "Her", "Sicario"]);
  });
});

describe("Privacy", () => {
  test("discloses that iCloud keeps the ids of deleted records", async () => {
    await renderApp({ path: "/privacy" });
    expect(screen.getByText(/iCloud keeps the id of each deleted title/)).toBeOnTheScreen();
  });

  test("describes only local storage on a platform without iCloud", async () => {
    await renderApp({ path: "/privacy", services: { cloudStore: null } });
    expect(screen.getByText(/Cuemark doesn’t upload them/)).toBeOnTheScreen();
    expect(screen.queryByText(/iCloud/)).not.toBeOnTheScreen();
  });
});
