import type { Catalog } from "../catalog";
import { listRecommendations } from "../recommendations";
import type { Title } from "../titles";
import { buildAggregateCredits, buildCredits } from "./credit-responses";
import { buildMovieDetails } from "./movie-responses";
import { buildOffers } from "./offer-responses";
import { buildPage, type Resource, type ResponseBody } from "./response-body";
import { buildSeason, buildShowDetails, getSeasonId } from "./show-responses";
import { buildTitleRow, buildVideos } from "./title-responses";

export function createTitleResource(title: Title, catalog: Catalog): Resource {
  const today = catalog.getToday();

  function buildRecommendations(pageNumber: number): ResponseBody {
    const recommendations = listRecommendations(title, catalog.listTitles());
    return buildPage(recommendations.map(buildTitleRow), pageNumber);
  }

  const subresources = [
    { path: "credits", buildBody: () => buildCredits(title) },
    { path: "recommendations", buildBody: buildRecommendations },
    { path: "videos", buildBody: () => buildVideos(title) },
    { path: "watch/providers", buildBody: () => buildOffers(title, today) },
  ];
  if (title.mediaType === "movie") {
    return { details: buildMovieDetails(title, today), subresources };
  }

  return {
    details: buildShowDetails(title, today),
    subresources: [
      ...subresources,
      { path: "aggregate_credits", buildBody: () => buildAggregateCredits(title) },
      ...title.seasons.map((season) => ({
        path: `season/${season.number}`,
        id: getSeasonId(title, season),
        buildBody: () => buildSeason(title, season, today),
      })),
    ],
  };
}
