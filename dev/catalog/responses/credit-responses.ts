import { omit } from "es-toolkit";

import type { Person } from "../data-schemas";
import { getDepartment, getPersonByName, getPersonPopularity } from "../people";
import { listRegularEpisodes, type Show, type Title } from "../titles";
import type { ResponseBody } from "./response-body";

/** TMDB often has no portrait of people in the other departments. */
const DEPARTMENTS_WITH_PORTRAITS = new Set(["Acting", "Directing", "Writing", "Sound"]);

export function buildPersonFields(person: Person): ResponseBody {
  const hasPortrait = DEPARTMENTS_WITH_PORTRAITS.has(person.department);
  return {
    id: person.id,
    name: person.name,
    original_name: person.name,
    adult: false,
    gender: 0,
    known_for_department: person.department,
    popularity: getPersonPopularity(person),
    profile_path: hasPortrait ? `/profile-${person.id}.jpg` : null,
  };
}

export function getCreditId(title: Title, personName: string, role: string): string {
  return `${title.mediaType}-${title.id}-${getPersonByName(personName).id}-${role}`;
}

export function buildCreators(show: Show): ResponseBody[] {
  return show.creators.map((name) => ({
    ...omit(buildPersonFields(getPersonByName(name)), [
      "adult",
      "known_for_department",
      "popularity",
    ]),
    credit_id: getCreditId(show, name, "Creator"),
  }));
}

/** A person with several jobs has one crew row for each. */
export function buildCredits(title: Title): ResponseBody {
  return {
    cast: Object.entries(title.cast).map(([name, character], order) => ({
      ...buildPersonFields(getPersonByName(name)),
      credit_id: getCreditId(title, name, character),
      character,
      order,
    })),
    crew: Object.entries(title.crew).flatMap(([name, jobs]) =>
      jobs.map((job) => ({
        ...buildPersonFields(getPersonByName(name)),
        credit_id: getCreditId(title, name, job),
        department: getDepartment(job),
        job,
      })),
    ),
  };
}

export function buildAggregateCredits(show: Show): ResponseBody {
  const episodeCount = listRegularEpisodes(show).length;
  return {
    cast: Object.entries(show.cast).map(([name, character], order) => ({
      ...buildPersonFields(getPersonByName(name)),
      roles: [
        { credit_id: getCreditId(show, name, character), character, episode_count: episodeCount },
      ],
      total_episode_count: episodeCount,
      order,
    })),
    crew: Object.entries(show.crew).flatMap(([name, jobs]) =>
      jobs.map((job) => ({
        ...buildPersonFields(getPersonByName(name)),
        jobs: [{ credit_id: getCreditId(show, name, job), job, episode_count: episodeCount }],
        department: getDepartment(job),
        total_episode_count: episodeCount,
      })),
    ),
  };
}
