import { screen } from "expo-router/testing-library";

import { settingsAtom } from "@/store/library-atoms";

import { pressButton, pressElement, typeInSearchBar } from "./support/interactions";
import { renderApp } from "./support/render-app";

const NETFLIX_ID = 8;
const MUBI_ID = 11;

test.each([
  { region: "GB", expectedCount: 1 },
  { region: "US", expectedCount: 0 },
])("region $region lists BBC iPlayer $expectedCount times", async ({ region, expectedCount }) => {
  await renderApp({ path: "/services", settings: { region } });
  expect(screen.queryAllByRole("checkbox", { name: "BBC iPlayer" })).toHaveLength(expectedCount);
});

test.each([
  { name: "MUBI", expectedIds: [NETFLIX_ID, MUBI_ID] },
  { name: "Netflix", expectedIds: [] },
])("pressing $name while Netflix is chosen saves $expectedIds", async ({ name, expectedIds }) => {
  const app = await renderApp({ path: "/services", settings: { providerIds: [NETFLIX_ID] } });
  await pressElement(screen.getByRole("checkbox", { name }));
  expect(app.getStore().get(settingsAtom).providerIds).toEqual(expectedIds);
});

test("the search bar filters the services", async () => {
  await renderApp({ path: "/services" });
  await typeInSearchBar("netf");
  expect(screen.getByRole("checkbox")).toHaveTextContent("Netflix");
});

test("a failure offers a retry", async () => {
  const app = await renderApp({
    path: "/services",
    prepare: ({ catalog }) => catalog.setFault("unauthorized"),
  });
  app.catalog.setFault("none");
  await pressButton("Try again");
  expect(screen.getByRole("checkbox", { name: "Netflix" })).toBeOnTheScreen();
});
