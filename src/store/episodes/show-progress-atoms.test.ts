import {
  createAiredSeason,
  createDatedSeason,
  createEpisode,
  PAST_DATE,
  TODAY,
  TOMORROW,
} from "#tests/support/episode-fixtures";
import { createShowDevice, saveSeasons } from "#tests/support/show-device";
import { syncInOrder, TestDevice } from "#tests/support/test-device";
import { DARK } from "#tests/support/title-fixtures";
import { DAY_MS } from "@/core/dates/durations";
import { todayAtom } from "@/store/environment";
import { libraryStorageAtom } from "@/store/library-atoms";
import { getShowProgressKey } from "@/store/storage/storage-keys";

import { markEpisode, setShowStopped } from "./episode-actions";
import { inProgressShowsAtom, showProgressAtom } from "./show-progress-atoms";

describe("showProgressAtom", () => {
  const progressAtom = showProgressAtom(DARK.tmdbId);
  let device: TestDevice;

  beforeEach(() => {
    device = createShowDevice(DARK, createDatedSeason(1, [PAST_DATE, TOMORROW]));
    markEpisode(device.store, DARK, createEpisode(1, 1));
    // Reading the atom stores the caught-up progress.
    device.store.get(progressAtom);
  });

  test("reads neither marks nor episodes after a restart", () => {
    device.restart();
    device.readKeys = [];
    expect(device.store.get(progressAtom).status).toBe("caughtUp");
    expect(device.readKeys).toEqual(["showProgress/70523"]);
  });

  test("returns to watching when the next air date arrives while the app is open", () => {
    device.store.set(todayAtom, TOMORROW);
    expect(device.store.get(progressAtom).status).toBe("watching");
  });

  test("returns to watching when the app launches on the next air date", () => {
    device.now += DAY_MS;
    device.restart();
    expect(device.store.get(progressAtom).status).toBe("watching");
  });

  test("is recomputed when the date moves back", () => {
    device.store.set(todayAtom, TOMORROW);
    device.store.get(progressAtom);
    device.store.set(todayAtom, TODAY);
    expect(device.store.get(progressAtom).status).toBe("caughtUp");
  });

  test("is recomputed when the seasons are refreshed", () => {
    saveSeasons(device.store, DARK, createAiredSeason(1, 5));
    expect(device.store.get(progressAtom).totalAired).toBe(5);
  });

  test("is recomputed when a mark arrives by sync", async () => {
    const otherDevice = new TestDevice(device.cloud);
    markEpisode(otherDevice.store, DARK, createEpisode(1, 2));
    await syncInOrder(otherDevice, device);
    expect(device.store.get(progressAtom).lastWatchedEpisode?.episode).toBe(2);
  });

  test("is recomputed when the stored value is corrupt", () => {
    device.store.get(libraryStorageAtom).set(getShowProgressKey(DARK.tmdbId), '{"progress":');
    device.restart();
    expect(device.store.get(progressAtom).status).toBe("caughtUp");
  });

  test("is available when it cannot be stored", () => {
    device.failWritesAfter(0);
    device.store.set(todayAtom, TOMORROW);
    expect(device.store.get(progressAtom).status).toBe("watching");
  });
});

describe("inProgressShowsAtom", () => {
  const SEVERANCE = { ...DARK, tmdbId: 95396, title: "Severance" };
  let device: TestDevice;

  beforeEach(() => {
    device = createShowDevice(DARK, createAiredSeason(1, 2));
    markEpisode(device.store, DARK, createEpisode(1, 1));
    // After the restart, the list starts from stored progress, as it does at launch.
    device.store.get(inProgressShowsAtom);
    device.restart();
    device.store.sub(inProgressShowsAtom, () => {});
  });

  function getInProgressTitles(): string[] {
    return device.store.get(inProgressShowsAtom).map(({ item }) => item.title);
  }

  test("lists the show with the latest activity first", () => {
    device.now += 1000;
    markEpisode(device.store, SEVERANCE, createEpisode(1, 1));
    expect(getInProgressTitles()).toEqual(["Severance", "Dark"]);
  });

  test("omits a caught-up show", () => {
    markEpisode(device.store, DARK, createEpisode(1, 2));
    expect(getInProgressTitles()).toEqual([]);
  });

  test("omits a show whose only unmarked episode TMDB has removed", () => {
    saveSeasons(device.store, DARK, createAiredSeason(1, 1));
    expect(getInProgressTitles()).toEqual([]);
  });

  test("keeps the identity of a show's progress when another show changes", () => {
    const [dark] = device.store.get(inProgressShowsAtom);
    device.now += 1000;
    markEpisode(device.store, SEVERANCE, createEpisode(1, 1));
    expect(device.store.get(inProgressShowsAtom)[1]?.progress).toBe(dark?.progress);
  });

  test("omits a stopped show", () => {
    setShowStopped(device.store, DARK, true);
    expect(getInProgressTitles()).toEqual([]);
  });
});
