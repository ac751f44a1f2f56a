import { fireEvent, screen } from "expo-router/testing-library";

import type { BinaryFile } from "@/core/imports/files/zip-archive";
import { libraryItemsAtom } from "@/store/library-atoms";

import versionOneExport from "./fixtures/library-export-v1.json";
import { getAlert } from "./support/alerts";
import { advanceTime } from "./support/clock";
import { createArchive, createFile, toPickedFile } from "./support/import-fixtures";
import { goBack, navigateTo, pressButton } from "./support/interactions";
import { renderApp, type RenderedApp } from "./support/render-app";

const RATINGS_FILE = createFile(
  "ratings.csv",
  "Name,Year,Rating",
  "Arrival,2016,4.5",
  "Alien,1979,5",
);
const MISSPELLED_FILE = createFile("ratings.csv", "Name,Year,Rating", "Arival,2016,4.5");
const EXPORT_FILE = createFile("backup.json", JSON.stringify(versionOneExport));

async function openImport(file: BinaryFile): Promise<RenderedApp> {
  const files = { pickFiles: async () => [toPickedFile(file)], shareJsonFile: jest.fn() };
  const app = await renderApp({ path: "/library", services: { files } });
  await navigateTo("/import");
  return app;
}

/** Presses a button and waits for the next step. */
async function completeStep(buttonName: string | RegExp): Promise<void> {
  await pressButton(buttonName);
  await advanceTime(2000);
}

async function resolveMisspelledTitle(): Promise<void> {
  await pressButton(/^Arival, No match/);
  fireEvent.changeText(screen.getByLabelText(/^Search the catalog/), "arrival");
  await advanceTime(1000);
  await pressButton("Arrival, 2016, Movie");
}

function getTitles(app: RenderedApp): string[] {
  return [...app.getStore().get(libraryItemsAtom).values()].map((item) => item.title).sort();
}

test("shows the instructions of a source", async () => {
  await openImport(RATINGS_FILE);
  await pressButton(/^Letterboxd/);
  expect(screen.getByText(/On letterboxd.com/)).toBeVisible();
});

test("imports a Letterboxd archive into the Library", async () => {
  await openImport(createArchive(RATINGS_FILE));
  await completeStep("Choose files");
  await completeStep("Import 2 titles");
  await pressButton("Open Library");
  expect(screen.getByRole("button", { name: /^Arrival.*your rating 9/ })).toBeVisible();
});

test("Undo on the summary empties the library again", async () => {
  const app = await openImport(RATINGS_FILE);
  await completeStep("Choose files");
  await completeStep("Import 2 titles");
  expect(getTitles(app)).toEqual(["Alien", "Arrival"]);
  await pressButton("Undo");
  expect(getTitles(app)).toEqual([]);
});

test("lists a skipped row with its reason and location", async () => {
  await openImport(
    createFile("ratings.csv", "Const,Your Rating,Title,Title Type", "tt1,9,Portal,Video Game"),
  );
  await completeStep("Choose files");
  expect(
    screen.getByLabelText("Portal, Video games aren’t imported, Row 2 · ratings.csv"),
  ).toBeVisible();
});

test("imports an unmatched title that the user resolves by search", async () => {
  const app = await openImport(MISSPELLED_FILE);
  await completeStep("Choose files");
  await resolveMisspelledTitle();
  await pressButton("Import 1 title");
  expect(getTitles(app)).toEqual(["Arrival"]);
});

test("asks before leaving discards the user's matches", async () => {
  await openImport(MISSPELLED_FILE);
  await completeStep("Choose files");
  await resolveMisspelledTitle();
  await goBack();
  expect(getAlert()?.title).toBe("Discard this import?");
});

test("leaves out custom lists when the user turns them off", async () => {
  await openImport(
    createArchive(
      RATINGS_FILE,
      createFile("lists/best.csv", "Position,Name,Year", "1,The Matrix,1999"),
    ),
  );
  await completeStep("Choose files");
  fireEvent(screen.getByRole("switch", { name: "Include my lists" }), "valueChange", false);
  await advanceTime();
  expect(screen.getByRole("button", { name: "Import 2 titles" })).toBeEnabled();
});

test("retries the look-ups that failed", async () => {
  const app = await openImport(RATINGS_FILE);
  app.catalog.setFault("server-error");
  await completeStep("Choose files");
  app.catalog.setFault("none");
  await pressButton("Try again");
  expect(await screen.findByRole("button", { name: "Import 2 titles" })).toBeVisible();
});

test("Cancel during matching returns to the first step", async () => {
  const app = await openImport(RATINGS_FILE);
  app.catalog.setFault("late");
  await completeStep("Choose files");
  await pressButton("Cancel");
  await advanceTime(5000);
  expect(screen.getByText("Bring your history")).toBeVisible();
});

test("continues an import that started offline once the device is online", async () => {
  const app = await openImport(RATINGS_FILE);
  await app.setOnline(false);
  await completeStep("Choose files");
  expect(screen.getByText("Import needs a connection")).toBeVisible();
  await app.setOnline(true);
  expect(await screen.findByRole("button", { name: "Import 2 titles" })).toBeVisible();
});

test("does not match titles until the pull from iCloud succeeds", async () => {
  const app = await openImport(RATINGS_FILE);
  app.cloud.setCondition("offline");
  await completeStep("Choose files");
  expect(screen.getByText("Couldn’t reach iCloud")).toBeVisible();
});

test("restores a Cuemark export without a connection", async () => {
  const app = await openImport(EXPORT_FILE);
  await app.setOnline(false);
  await completeStep("Choose files");
  await completeStep("Continue anyway");
  await pressButton("Import 3 titles");
  expect(getTitles(app)).toEqual(["Arrival", "Heat", "Severance"]);
});

test("says that a newer export needs an update", async () => {
  await openImport(createFile("backup.json", JSON.stringify({ ...versionOneExport, version: 2 })));
  await completeStep("Choose files");
  expect(screen.getByText(/newer version of Cuemark. Update the app/)).toBeVisible();
});

test("asks for the order of an ambiguous date and uses the answer", async () => {
  const app = await openImport(
    createFile("diary.csv", "Name,Year,Watched Date", "Arrival,2016,01/02/2024"),
  );
  await completeStep("Choose files");
  await completeStep(/^Day first/);
  await pressButton("Import 1 title");
  expect(app.getStore().get(libraryItemsAtom).get("movie-329865")?.watchedAt).toBe("2024-02-01");
});
