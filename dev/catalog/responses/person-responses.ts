import { orderBy } from "es-toolkit";

import type { Person } from "../data-schemas";
import { getDepartment } from "../people";
import { listRegularEpisodes, type Title } from "../titles";
import { buildPersonFields, getCreditId } from "./credit-responses";
import type { Resource, ResponseBody } from "./response-body";
import { buildTitleRow } from "./title-responses";

const KNOWN_FOR_COUNT = 3;

function listJobs({ name }: Person, title: Title): string[] {
  const jobs = title.crew[name] ?? [];
  const isCreator = title.mediaType === "tv" && title.creators.includes(name);
  return isCreator ? ["Creator", ...jobs] : jobs;
}

function buildCreditRow(person: Person, title: Title, role: string): ResponseBody {
  return {
    ...buildTitleRow(title),
    credit_id: getCreditId(title, person.name, role),
    ...(title.mediaType === "tv" && { episode_count: listRegularEpisodes(title).length }),
  };
}

/** A title appears once for each credit that the person has on it. */
function buildCombinedCredits(person: Person, titles: Title[]): ResponseBody {
  return {
    cast: titles.flatMap((title) => {
      const character = title.cast[person.name];
      if (character === undefined) return [];
      return { ...buildCreditRow(person, title, character), character };
    }),
    crew: titles.flatMap((title) =>
      listJobs(person, title).map((job) => ({
        ...buildCreditRow(person, title, job),
        department: getDepartment(job),
        job,
      })),
    ),
  };
}

/** Builds a person as they appear in search results. */
export function buildPersonRow(person: Person, titles: Title[]): ResponseBody {
  const creditedTitles = titles.filter(
    (title) => person.name in title.cast || listJobs(person, title).length > 0,
  );
  return {
    ...buildPersonFields(person),
    media_type: "person",
    known_for: orderBy(creditedTitles, ["voteCount"], ["desc"])
      .slice(0, KNOWN_FOR_COUNT)
      .map(buildTitleRow),
  };
}

export function createPersonResource(person: Person, titles: Title[]): Resource {
  return {
    details: {
      ...buildPersonFields(person),
      also_known_as: [],
      biography: person.biography,
      birthday: person.birthday ?? null,
      deathday: person.deathday ?? null,
      place_of_birth: person.birthplace ?? null,
      homepage: null,
      imdb_id: null,
    },
    subresources: [
      { path: "combined_credits", buildBody: () => buildCombinedCredits(person, titles) },
    ],
  };
}
