import { screen } from "expo-router/testing-library";

import { SECOND_MS } from "@/core/dates/durations";
import { deleteAllLibraryData } from "@/store/library-actions";

import { advanceTime } from "./support/clock";
import { createFile, toPickedFile } from "./support/import-fixtures";
import { navigateTo, pressButton, typeInSearchBar } from "./support/interactions";
import { renderApp, type RenderedApp } from "./support/render-app";
import { TestDevice } from "./support/test-device";

async function switchAccount({ cloud }: RenderedApp): Promise<void> {
  cloud.setAccountId("account-2");
}

async function deleteAllOnAnotherDevice({ cloud }: RenderedApp): Promise<void> {
  const otherDevice = new TestDevice(cloud);
  await Promise.all([otherDevice.sync(), advanceTime()]);
  deleteAllLibraryData(otherDevice.store);
  await Promise.all([otherDevice.sync(), advanceTime()]);
}

describe.each([
  ["another account signs in", switchAccount],
  ["another device deletes the library", deleteAllOnAnotherDevice],
])("when %s", (_description, replaceLibrary) => {
  test("a toast withdraws its Undo", async () => {
    const app = await renderApp({ library: [{ name: "Dark", markCount: 3 }] });
    await pressButton("Mark Dark season 1 episode 4 watched");
    expect(screen.getByText("Undo")).toBeOnTheScreen();

    await replaceLibrary(app);
    await advanceTime(2 * SECOND_MS);

    expect(screen.queryByText("Undo")).toBeNull();
  });

  test("an import's summary withdraws its Undo", async () => {
    const file = toPickedFile(createFile("ratings.csv", "Name,Year,Rating", "Arrival,2016,4"));
    const files = { pickFiles: async () => [file], shareJsonFile: jest.fn() };
    const app = await renderApp({ path: "/library", services: { files } });
    await navigateTo("/import");
    await pressButton("Choose files");
    await advanceTime(2 * SECOND_MS);
    await pressButton("Import 1 title");
    expect(screen.getByText("Undo")).toBeOnTheScreen();

    await replaceLibrary(app);
    await advanceTime(2 * SECOND_MS);

    expect(screen.queryByText("Undo")).toBeNull();
  });
});

test("Delete all removes cached searches from the device", async () => {
  const app = await renderApp({ path: "/search" });
  const getCacheKeys = () => app.services.openStorage("catalog-cache").getAllKeys();
  await typeInSearchBar("arrival");
  await advanceTime(SECOND_MS);
  expect(getCacheKeys()).toContainEqual(expect.stringContaining("arrival"));

  await deleteAllOnAnotherDevice(app);
  await advanceTime(30 * SECOND_MS);

  expect(getCacheKeys()).not.toContainEqual(expect.stringContaining("arrival"));
});

test("Home stops recommending from the previous account's library", async () => {
  const app = await renderApp({ library: [{ name: "Arrival", userRating: 9 }] });
  await advanceTime(5 * SECOND_MS);
  expect(screen.queryAllByLabelText(/Because you rated Arrival/)).not.toHaveLength(0);

  await switchAccount(app);
  await advanceTime(30 * SECOND_MS);

  expect(screen.queryAllByLabelText(/Because you rated Arrival/)).toHaveLength(0);
});
