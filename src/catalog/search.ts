import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import { z } from "zod";

import { getSearchResultKey, type SearchResult } from "@/core/titles/search-result";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { personRowSchema, toPersonSummary } from "./schemas/credit-schemas";
import { createListSchema, optionalTextSchema } from "./schemas/field-schemas";
import {
  taggedMovieRowSchema,
  taggedShowRowSchema,
  titleSummarySchema,
  toTitleSummary,
} from "./schemas/title-schemas";

/** TMDB rejects higher page numbers, whatever `total_pages` reports. */
const MAX_PAGE = 500;

interface SearchPage {
  results: SearchResult[];
  nextPage: number | null;
}

const movieResultSchema = taggedMovieRowSchema
  .extend({ original_title: optionalTextSchema })
  .transform((row): SearchResult => ({
    ...toTitleSummary(row),
    originalTitle: row.original_title,
  }));

const showResultSchema = taggedShowRowSchema
  .extend({ original_name: optionalTextSchema })
  .transform((row): SearchResult => ({ ...toTitleSummary(row), originalTitle: row.original_name }));

const personResultSchema = personRowSchema
  .extend({
    media_type: z.literal("person"),
    known_for_department: optionalTextSchema,
    known_for: createListSchema(titleSummarySchema).catch([]),
  })
  .transform((row): SearchResult => ({
    ...toPersonSummary(row),
    mediaType: "person",
    knownForDepartment: row.known_for_department,
    knownForTitles: row.known_for.map(({ title }) => title),
  }));

const searchPageSchema = z
  .object({
    page: z.int(),
    total_pages: z.int(),
    results: createListSchema(
      z.discriminatedUnion("media_type", [movieResultSchema, showResultSchema, personResultSchema]),
    ),
  })
  .transform((body): SearchPage => ({
    results: body.results,
    nextPage: body.page < Math.min(body.total_pages, MAX_PAGE) ? body.page + 1 : null,
  }));

/** `page` starts at 1. */
export function fetchSearchPage(
  client: CatalogClient,
  query: string,
  page: number,
  options?: RequestOptions,
): Promise<SearchPage> {
  return client.request(
    searchPageSchema,
    (signal) => client.api.GET("/search/multi", { params: { query: { query, page } }, signal }),
    options,
  );
}

/** TMDB's pages can overlap. */
function mergeSearchPages({ pages }: InfiniteData<SearchPage>): SearchResult[] {
  return uniqBy(
    pages.flatMap((page) => page.results),
    getSearchResultKey,
  );
}

export function getSearchQueryOptions(
  client: CatalogClient,
  query: string,
): UseInfiniteQueryOptions<SearchPage, Error, SearchResult[], QueryKey, number> {
  return {
    queryKey: ["search", query],
    queryFn: ({ pageParam, signal }) => fetchSearchPage(client, query, pageParam, { signal }),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    select: mergeSearchPages,
  };
}
