import { mediaTypeSchema } from "@/core/titles/title";

import { COLLECTIONS, PROVIDERS, TITLE_DEFINITIONS } from "./catalog-data";
import { findGeneratedTitle } from "./generated-titles";

const SUBJECT_PATTERN = /(movie|tv|collection|logo)-(\d+)/;

function findSubject(subjectType: string | undefined, id: number): { name: string } | undefined {
  if (subjectType === "logo") return PROVIDERS.find((provider) => provider.id === id);
  if (subjectType === "collection") return COLLECTIONS.find((collection) => collection.id === id);
  const mediaType = mediaTypeSchema.safeParse(subjectType).data;
  if (!mediaType) return undefined;
  return (
    TITLE_DEFINITIONS.find((title) => title.mediaType === mediaType && title.id === id) ??
    findGeneratedTitle(mediaType, id)
  );
}

/** Names the title, collection or provider of a path such as `/poster-movie-329865.jpg`. */
export function findImageSubjectName(path: string): string | undefined {
  const [, subjectType, id] = SUBJECT_PATTERN.exec(path) ?? [];
  return findSubject(subjectType, Number(id))?.name;
}
