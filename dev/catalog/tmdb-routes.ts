import { type Context, Hono } from "hono";
import { z } from "zod";

import { mediaTypeSchema } from "@/core/titles/title";

import type { Catalog } from "./catalog";
import { COLLECTIONS } from "./catalog-data";
import { PEOPLE } from "./people";
import { buildFindResults, buildSearchResults, buildTrending } from "./responses/lookup-responses";
import { buildCollection } from "./responses/movie-responses";
import { buildProviderList, buildRegionList } from "./responses/offer-responses";
import { createPersonResource } from "./responses/person-responses";
import { buildPage, type Resource } from "./responses/response-body";
import { createTitleResource } from "./responses/title-resource";
import { requireResource, TmdbError } from "./tmdb-errors";

const MAX_APPEND_COUNT = 20;
const pageNumberSchema = z.coerce.number().int().min(1).max(500).default(1);

function readPageNumber(context: Context): number {
  const result = pageNumberSchema.safeParse(context.req.query("page"));
  if (!result.success) throw new TmdbError("invalidPage");
  return result.data;
}

function readAppendedPaths(context: Context): string[] {
  const paths = context.req.query("append_to_response")?.split(",") ?? [];
  if (paths.length > MAX_APPEND_COUNT) throw new TmdbError("tooManyAppends");
  return paths;
}

/** Serves a resource, and its subresources both at their own paths and appended to it. */
function createResourceRoutes(getResource: (id: number) => Resource): Hono {
  return new Hono()
    .get("/:id{[0-9]+}", (context) => {
      const { details, subresources } = getResource(Number(context.req.param("id")));
      const appendedPaths = readAppendedPaths(context);
      const body = { ...details };
      for (const { path, buildBody } of subresources) {
        if (appendedPaths.includes(path)) body[path] = buildBody(readPageNumber(context));
      }
      return context.json(body);
    })
    .get("/:id{[0-9]+}/:path{.+}", (context) => {
      const parentId = Number(context.req.param("id"));
      const { id = parentId, buildBody } = requireResource(
        getResource(parentId).subresources.find(({ path }) => path === context.req.param("path")),
      );
      return context.json({ id, ...buildBody(readPageNumber(context)) });
    });
}

export function createTmdbRoutes(catalog: Catalog): Hono {
  const routes = new Hono();

  routes.get("/search/multi", (context) => {
    const results = buildSearchResults(context.req.query("query") ?? "", catalog.listTitles());
    return context.json(buildPage(results, readPageNumber(context)));
  });

  routes.get("/trending/all/week", (context) =>
    context.json(buildPage(buildTrending(catalog.listTitles()), readPageNumber(context))),
  );

  routes.get("/find/:externalId", (context) => {
    const source = context.req.query("external_source");
    if (source !== "imdb_id" && source !== "tvdb_id") throw new TmdbError("invalidParameter");
    const idField = source === "imdb_id" ? "imdbId" : "tvdbId";
    return context.json(buildFindResults(idField, context.req.param("externalId"), catalog));
  });

  routes.get("/collection/:id", (context) => {
    const collection = COLLECTIONS.find(({ id }) => id === Number(context.req.param("id")));
    return context.json(buildCollection(requireResource(collection), catalog.listTitles()));
  });

  routes.get("/watch/providers/regions", (context) => context.json(buildRegionList()));

  for (const mediaType of mediaTypeSchema.options) {
    routes.get(`/watch/providers/${mediaType}`, (context) =>
      context.json(buildProviderList(context.req.query("watch_region"))),
    );
    routes.route(
      `/${mediaType}`,
      createResourceRoutes((id) =>
        createTitleResource(requireResource(catalog.findTitle(mediaType, id)), catalog),
      ),
    );
  }

  routes.route(
    "/person",
    createResourceRoutes((id) => {
      const person = requireResource(PEOPLE.find((candidate) => candidate.id === id));
      return createPersonResource(person, catalog.listTitles());
    }),
  );

  routes.all("*", () => {
    throw new TmdbError("notFound");
  });

  return routes;
}
