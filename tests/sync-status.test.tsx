import { screen } from "expo-router/testing-library";

import { SECOND_MS } from "@/core/dates/durations";
import { addTitle } from "@/store/library-actions";
import { writeRecords } from "@/store/records/write-records";

import type { CloudCondition } from "../dev/cloud/fake-cloud";
import { answerAlert } from "./support/alerts";
import { advanceTime } from "./support/clock";
import { pressButton, selectTab } from "./support/interactions";
import { getLibraryTitles } from "./support/library-rows";
import { createMarkChanges } from "./support/record-fixtures";
import { renderApp, type RenderedApp } from "./support/render-app";
import { TestDevice } from "./support/test-device";
import { ARRIVAL, DARK } from "./support/title-fixtures";

/** Launches the app with one title that has not been uploaded. */
function renderWithCondition(condition: CloudCondition, path = "/settings"): Promise<RenderedApp> {
  return renderApp({
    path,
    library: [{ name: "Her" }],
    prepare: ({ cloud }) => cloud.setCondition(condition),
  });
}

describe("the status card", () => {
  test("shows the time of the last complete sync", async () => {
    await renderWithCondition("available");
    expect(screen.getByText("Synced with iCloud")).toBeOnTheScreen();
    expect(screen.getByText("Last sync just now")).toBeOnTheScreen();
  });

  test.each([
    ["signedOut", "iCloud unavailable"],
    ["unavailable", "iCloud unavailable"],
    ["offline", "Couldn’t reach iCloud"],
    ["quotaFull", "iCloud storage is full"],
    ["refused", "Couldn’t upload"],
  ] as const)(
    "reports the condition %s as %p, with the pending count",
    async (condition, title) => {
      await renderWithCondition(condition);
      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(/^1 change waiting/)).toBeOnTheScreen();
    },
  );

  test("reports airplane mode", async () => {
    const app = await renderWithCondition("available");
    await app.setOnline(false);
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });

  test("gives the remedy and the next retry when storage is full", async () => {
    await renderWithCondition("quotaFull");
    expect(screen.getByText(/free up space/)).toBeOnTheScreen();
    expect(screen.getByText(/Next try at \d/)).toBeOnTheScreen();
  });

  test("keeps reporting failed uploads after a successful pull", async () => {
    await renderWithCondition("refused");
    // Uploads are retried at 30 and 90 seconds, so the poll at 60 seconds only pulls.
    await advanceTime(70 * SECOND_MS);
    expect(screen.getByText("Couldn’t upload")).toBeOnTheScreen();
  });

  test("shows the progress of a large upload", async () => {
    await renderApp({
      path: "/settings",
      prepare: ({ cloud, store }) => {
        cloud.setCondition("slow");
        writeRecords(store, createMarkChanges(DARK.tmdbId, 250));
      },
    });
    // The pull and the first batch take 4 seconds each.
    await advanceTime(9 * SECOND_MS);
    expect(screen.getByText("100 of 250 changes")).toBeOnTheScreen();
  });

  test("asks for an update after pulling a record of a newer format", async () => {
    const app = await renderWithCondition("available");
    await app.cloud.push([{ id: "list-1", payload: '{"schemaVersion":2}', changeTag: null }]);
    await pressButton("Sync now");
    expect(screen.getByText("Update required")).toBeOnTheScreen();
  });

  test("says only that the library is local on a platform without iCloud", async () => {
    await renderApp({ path: "/settings", services: { cloudStore: null } });
    expect(screen.getByText("Stored on this device")).toBeOnTheScreen();
    expect(screen.queryByText(/iCloud|sync/i)).not.toBeOnTheScreen();
  });
});

describe("Sync now", () => {
  test("pulls another device's changes before the next poll", async () => {
    const app = await renderApp({ path: "/settings" });
    const otherDevice = new TestDevice(app.cloud);
    addTitle(otherDevice.store, ARRIVAL, "watched");
    await otherDevice.sync();
    await pressButton("Sync now");
    await selectTab("Library");
    expect(getLibraryTitles()).toEqual(["Arrival"]);
  });

  test("retries a failed upload before its backoff ends", async () => {
    const app = await renderWithCondition("quotaFull");
    app.cloud.setCondition("available");
    await pressButton("Sync now");
    expect(screen.getByText("Synced with iCloud")).toBeOnTheScreen();
  });
});

describe("after the user deleted the app's iCloud data", () => {
  async function renderWithDeletedZone(): Promise<RenderedApp> {
    const app = await renderWithCondition("available");
    app.cloud.deleteZone();
    await pressButton("Sync now");
    return app;
  }

  test("Library keeps its titles and says that sync is paused", async () => {
    await renderWithDeletedZone();
    await selectTab("Library");
    expect(screen.getByText("Sync is paused")).toBeOnTheScreen();
    expect(getLibraryTitles()).toEqual(["Her"]);
  });

  test("uploading again restores the library in the cloud", async () => {
    const app = await renderWithDeletedZone();
    await pressButton("Upload it again");
    const otherDevice = new TestDevice(app.cloud);
    await otherDevice.sync();
    expect(otherDevice.getTitles()).toEqual(["Her"]);
  });

  test.each([
    ["Erase", []],
    ["Cancel", ["Her"]],
  ])("answering %s to the erase confirmation leaves the titles %p", async (answer, expected) => {
    await renderWithDeletedZone();
    await pressButton("Erase it here too");
    await answerAlert(answer);
    await selectTab("Library");
    expect(getLibraryTitles()).toEqual(expected);
  });
});

describe("the Library banner", () => {
  test.each([
    ["signedOut", "iCloud unavailable"],
    ["quotaFull", "iCloud storage is full"],
  ] as const)("reports the condition %s as %p", async (condition, title) => {
    await renderWithCondition(condition, "/library");
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test.each(["available", "offline", "refused"] as const)(
    "is absent in the condition %s, which needs no action from the user",
    async (condition) => {
      await renderWithCondition(condition, "/library");
      expect(screen.queryByHintText("Opens Settings")).not.toBeOnTheScreen();
    },
  );

  test("opens Settings", async () => {
    await renderWithCondition("signedOut", "/library");
    await pressButton(/iCloud unavailable/);
    expect(screen).toHavePathname("/settings");
  });

  test("disappears after sign-in", async () => {
    const app = await renderWithCondition("signedOut", "/library");
    app.cloud.setCondition("available");
    await advanceTime(30 * SECOND_MS);
    expect(screen.queryByText("iCloud unavailable")).not.toBeOnTheScreen();
  });
});
