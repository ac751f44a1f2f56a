import type { RecordRef } from "./record";
import { getRecordId } from "./record-id";

test.each<[RecordRef, string]>([
  [{ recordType: "item", mediaType: "movie", tmdbId: 605 }, "8dfd1639-b5c1-5fe6-8744-ed9b3a7c7920"],
  [{ recordType: "item", mediaType: "tv", tmdbId: 605 }, "a3b03bb1-e4fa-59c0-bead-9172b6b30ded"],
  [{ recordType: "rating", mediaType: "tv", tmdbId: 605 }, "rating-tv-605"],
  [{ recordType: "dismissal", mediaType: "movie", tmdbId: 605 }, "dismissal-movie-605"],
  [{ recordType: "episodeMark", tmdbId: 605, season: 2, episode: 4 }, "605-2-4"],
  [{ recordType: "setting", name: "region" }, "setting-region"],
  [{ recordType: "libraryReset" }, "libraryReset"],
])("the cloud id of %j is %s", (ref, expectedId) => {
  expect(getRecordId(ref)).toBe(expectedId);
});
