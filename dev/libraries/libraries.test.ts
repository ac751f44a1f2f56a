import { countBy, sumBy } from "es-toolkit";

import { fetchShowMetadata } from "@/jobs/fetch-title-metadata";
import { inProgressShowsAtom } from "@/store/episodes/show-progress-atoms";

import { createStubCatalog } from "../../tests/support/stub-catalog";
import { START_TIME, TestDevice } from "../../tests/support/test-device";
import { createCatalogStandIn } from "../catalog/catalog-stand-in";
import { generateLibrary } from "./generate-library";
import { createSampleLibrary } from "./sample-library";
import { toMetadataUpdate } from "./title-metadata";
import { writeLibrary } from "./write-library";

const SLOW_HORSES_ID = 95480;
const getCurrentTime = () => START_TIME;

test("the large library has 4,700 movies, 300 shows and 50,000 marks", () => {
  const { entries } = generateLibrary("seed");

  expect(countBy(entries, ({ title }) => title.mediaType)).toEqual({ movie: 4700, tv: 300 });
  expect(sumBy(entries, ({ markCount = 0 }) => markCount)).toBe(50_000);
});

test("the seed determines the generated library", () => {
  const getDaysAgo = (seed: string) =>
    generateLibrary(seed, 0.1).entries.map(({ daysAgo }) => daysAgo);

  expect(getDaysAgo("first")).toEqual(getDaysAgo("first"));
  expect(getDaysAgo("first")).not.toEqual(getDaysAgo("second"));
});

test("the sample library has five shows in progress", () => {
  const { store } = new TestDevice();

  writeLibrary(store, createSampleLibrary(getCurrentTime));

  expect(store.get(inProgressShowsAtom).map(({ item }) => item.title)).toEqual([
    "Severance",
    "Shōgun",
    "The Last of Us",
    "The Good Place",
    "Andor",
  ]);
});

test("a prepared episode list equals the one that the app fetches", async () => {
  const catalog = createCatalogStandIn({ getCurrentTime });
  const { client } = createStubCatalog((request) => catalog.app.fetch(request));

  const prepared = toMetadataUpdate(catalog.findTitle("tv", SLOW_HORSES_ID)!, "US", START_TIME);
  const fetched = await fetchShowMetadata(new TestDevice().store, client, SLOW_HORSES_ID);

  expect(prepared.episodeList).toEqual(fetched.episodeList);
});
