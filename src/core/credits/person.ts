import type { CalendarDate } from "@/core/dates/calendar-date";

import type { FilmographyEntry } from "./filmography";

export interface PersonSummary {
  personId: number;
  name: string;
  profilePath: string | null;
}

export interface PersonDetail extends PersonSummary {
  knownForDepartment: string | null;
  biography: string | null;
  birthDate: CalendarDate | null;
  deathDate: CalendarDate | null;
  filmography: FilmographyEntry[];
}
