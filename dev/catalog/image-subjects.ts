import { mediaTypeSchema } from "@/core/titles/title";

import { COLLECTIONS, MOVIE_DEFINITIONS, PROVIDERS, TITLE_DEFINITIONS } from "./catalog-data";
import { findGeneratedTitle } from "./generated-titles";
import { PEOPLE } from "./people";

const IMAGE_KINDS = ["poster", "backdrop", "still", "profile", "logo"] as const;
const IMAGE_PATH_PATTERN = /^\/?([a-z]+)(?:-(movie|tv|collection))?-(\d+)(?:-\d+-\d+)?\.jpg$/;

export interface ImageSubject {
  kind: (typeof IMAGE_KINDS)[number];
  /** The name of the title, collection, person or provider. */
  name: string;
  genres: string[];
  themes: string[];
}

interface ImageOwner {
  name: string;
  genres?: string[];
  themes?: string[];
}

function findImageOwner(ownerType: string, id: number): ImageOwner | undefined {
  if (ownerType === "profile") return PEOPLE.find((person) => person.id === id);
  if (ownerType === "logo") return PROVIDERS.find((provider) => provider.id === id);
  if (ownerType === "collection") {
    const collection = COLLECTIONS.find((candidate) => candidate.id === id);
    const firstPart = MOVIE_DEFINITIONS.find((movie) => movie.collectionId === id);
    return collection && { ...firstPart, name: collection.name };
  }
  const mediaType = mediaTypeSchema.safeParse(ownerType).data;
  if (!mediaType) return undefined;
  return (
    TITLE_DEFINITIONS.find((title) => title.mediaType === mediaType && title.id === id) ??
    findGeneratedTitle(mediaType, id)
  );
}

/** Returns what an image path such as `/poster-movie-329865.jpg` or `/logo-8.jpg` depicts. */
export function findImageSubject(path: string): ImageSubject | undefined {
  const [, kindName, ownerType, id] = IMAGE_PATH_PATTERN.exec(path) ?? [];
  const kind = IMAGE_KINDS.find((candidate) => candidate === kindName);
  if (!kind) return undefined;
  const owner = findImageOwner(ownerType ?? kind, Number(id));
  return (
    owner && { kind, name: owner.name, genres: owner.genres ?? [], themes: owner.themes ?? [] }
  );
}
