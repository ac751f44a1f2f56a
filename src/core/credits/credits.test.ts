import { type Credit, getDirectors, mergeCredits } from "./credits";
import { selectFeaturedCredits } from "./featured-credits";
import { filterCredits } from "./filter-credits";
import type { PersonSummary } from "./person";

function createCredit(personId: number, role: string | null, name = "Ann Lee"): Credit {
  return { person: { personId, name, profilePath: null }, role };
}

function getPersonIds(people: readonly PersonSummary[]): number[] {
  return people.map(({ personId }) => personId);
}

describe("mergeCredits", () => {
  test("a person in both cast and crew appears once, with both roles", () => {
    const people = mergeCredits([createCredit(1, "Self")], [createCredit(1, "Writer")]);
    expect(people).toMatchObject([{ personId: 1, roles: ["Self", "Writer"] }]);
  });

  test("two people with one name stay separate", () => {
    const people = mergeCredits([createCredit(1, "Guard"), createCredit(2, "Guard")], []);
    expect(getPersonIds(people)).toEqual([1, 2]);
  });

  test("repeated and unknown roles are omitted", () => {
    const crew = [createCredit(1, "Editor"), createCredit(1, "Editor")];
    expect(mergeCredits([createCredit(1, null)], crew)).toMatchObject([{ roles: ["Editor"] }]);
  });

  test("crew follows cast, with the director and writer first", () => {
    const crew = [
      createCredit(4, "Gaffer"),
      createCredit(3, "Writer"),
      createCredit(2, "Director"),
    ];
    expect(getPersonIds(mergeCredits([createCredit(1, "Guard")], crew))).toEqual([1, 2, 3, 4]);
  });
});

test("a director of photography is not a director", () => {
  const crew = [createCredit(1, "Director of Photography"), createCredit(2, "Director")];
  expect(getPersonIds(getDirectors(crew))).toEqual([2]);
});

describe("selectFeaturedCredits", () => {
  const cast = Array.from({ length: 50 }, (_, index) => createCredit(index + 1, "Guard"));

  function selectIdsWithDirector(directorId: number): number[] {
    const director = createCredit(directorId, "Director");
    return getPersonIds(selectFeaturedCredits(mergeCredits(cast, [director]), [director.person]));
  }

  test("the director follows the two lead actors", () => {
    expect(selectIdsWithDirector(99).slice(0, 4)).toEqual([1, 2, 99, 3]);
  });

  test("a director who is the lead actor stays first", () => {
    expect(selectIdsWithDirector(1).slice(0, 4)).toEqual([1, 2, 3, 4]);
  });

  test("at most 20 people are selected", () => {
    expect(selectIdsWithDirector(99)).toHaveLength(20);
  });
});

test.each([
  ["a name without its accents", "johann", [2]],
  ["a character", "louise", [1]],
])("filterCredits finds %s", (_description, query, expectedIds) => {
  const people = mergeCredits(
    [createCredit(1, "Louise Banks")],
    [createCredit(2, "Music", "Jóhann Jóhannsson")],
  );
  expect(getPersonIds(filterCredits(people, "all", query))).toEqual(expectedIds);
});

test("a director who also acts is in both the cast and the crew group", () => {
  const people = mergeCredits(
    [createCredit(1, "Guard"), createCredit(2, "Self")],
    [createCredit(2, "Director"), createCredit(3, "Editor")],
  );
  expect(getPersonIds(filterCredits(people, "cast", ""))).toEqual([1, 2]);
  expect(getPersonIds(filterCredits(people, "crew", ""))).toEqual([2, 3]);
});
