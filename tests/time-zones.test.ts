import { formatDate, formatRelativeDate, formatTime } from "@/lib/format-date";
import { markEpisode } from "@/store/episodes/episode-actions";
import { showProgressAtom } from "@/store/episodes/show-progress-atoms";
import { createHistoryAtom } from "@/store/history/history-atoms";

import { createDatedSeason, createEpisode } from "./support/episode-fixtures";
import { createShowDevice } from "./support/show-device";
import { TestDevice } from "./support/test-device";
import { restoreTimeZone, setTimeZone } from "./support/time-zone";
import { DARK } from "./support/title-fixtures";

afterEach(restoreTimeZone);

describe.each(["Pacific/Pago_Pago", "America/Los_Angeles", "UTC", "Pacific/Kiritimati"])(
  "after the time zone changes to %s",
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test("an air date displays unshifted", () => {
      expect(formatDate("2025-01-17")).toBe("Jan 17, 2025");
    });

    test("an air date keeps its weekday", () => {
      expect(formatRelativeDate("2025-01-17", "2025-01-01")).toBe("Fri, Jan 17");
    });
  },
);

test("a time displays in the current time zone", () => {
  setTimeZone("Asia/Tokyo");
  expect(formatTime(Date.parse("2025-01-17T12:00:00Z"))).toMatch(/^9:00\sPM$/);
});

test.each([
  ["America/Los_Angeles", 0],
  ["Asia/Tokyo", 1],
])("at 02:00 UTC on an episode's air date, %s counts %d aired", (timeZone, expectedCount) => {
  const device = createShowDevice(DARK, createDatedSeason(1, ["2027-03-01"]));
  setTimeZone(timeZone);
  device.now = Date.parse("2027-03-01T02:00:00Z");
  device.restart();

  expect(device.store.get(showProgressAtom(DARK.tmdbId)).totalAired).toBe(expectedCount);
});

test("History keeps an episode that a time zone change moves to another month", () => {
  const historyAtom = createHistoryAtom({ mediaType: null, isUndatedOnly: false, pageCount: 1 });
  setTimeZone("America/Los_Angeles");
  const device = new TestDevice();
  device.now = Date.parse("2027-03-01T02:00:00Z");
  markEpisode(device.store, DARK, createEpisode(1, 1));
  // Reading the atom stores the show's totals under February.
  device.store.get(historyAtom);

  setTimeZone("Asia/Tokyo");
  device.restart();

  expect(device.store.get(historyAtom).entries).toMatchObject([{ date: "2027-03-01" }]);
});
