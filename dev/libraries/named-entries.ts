import type { Title } from "../catalog/titles";
import type { LibraryEntry } from "./write-library";

/** A `LibraryEntry` that refers to a title of the catalog stand-in by name. */
export interface NamedEntry extends Omit<LibraryEntry, "title"> {
  name: string;
}

export function resolveEntries(namedEntries: NamedEntry[], titles: Title[]): LibraryEntry[] {
  return namedEntries.map(({ name, ...entry }) => {
    const title = titles.find((candidate) => candidate.name === name);
    if (!title) throw new RangeError(`name "${name}" matches no title of the catalog stand-in`);
    return { ...entry, title };
  });
}
