import { z } from "zod";

import {
  collectionSchema,
  movieSchema,
  personSchema,
  providerSchema,
  showSchema,
  type TitleDefinition,
} from "./data-schemas";
import collections from "./data/collections.json";
import genres from "./data/genres.json";
import adventureMovies from "./data/movies/adventure-and-animation.json";
import collectionMovies from "./data/movies/collection-parts.json";
import comedyMovies from "./data/movies/comedy-and-romance.json";
import crimeMovies from "./data/movies/crime-and-horror.json";
import dramaMovies from "./data/movies/drama.json";
import scienceFictionMovies from "./data/movies/science-fiction.json";
import specialCaseMovies from "./data/movies/special-cases.json";
import people from "./data/people.json";
import providers from "./data/providers.json";
import regions from "./data/regions.json";
import comedyShows from "./data/shows/comedy-and-animation.json";
import dramaShows from "./data/shows/drama.json";
import scienceFictionShows from "./data/shows/science-fiction.json";

const MOVIE_DEFINITIONS = z
  .array(movieSchema)
  .parse([
    ...scienceFictionMovies,
    ...dramaMovies,
    ...crimeMovies,
    ...comedyMovies,
    ...adventureMovies,
    ...collectionMovies,
    ...specialCaseMovies,
  ]);

const SHOW_DEFINITIONS = z
  .array(showSchema)
  .parse([...scienceFictionShows, ...dramaShows, ...comedyShows]);

/** Real titles. Their votes and air dates are approximate; offers and relative dates are invented. */
export const TITLE_DEFINITIONS: TitleDefinition[] = [...MOVIE_DEFINITIONS, ...SHOW_DEFINITIONS];
export const PROMINENT_PEOPLE = z.array(personSchema).parse(people);
export const COLLECTIONS = z.array(collectionSchema).parse(collections);
/** In display order. */
export const PROVIDERS = z.array(providerSchema).parse(providers);
export const GENRE_IDS_BY_NAME = z.record(z.string(), z.int()).parse(genres);
export const REGION_NAMES_BY_CODE = z.record(z.string().length(2), z.string()).parse(regions);
