import { useMutation } from "@tanstack/react-query";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";

import { TITLE_DEFINITIONS } from "../catalog/catalog-data";
import { addSeason } from "./stand-in-controls";

const SHOWS = sortBy(
  TITLE_DEFINITIONS.filter(({ mediaType }) => mediaType === "tv"),
  ["name"],
);

export function SeasonForm(): ReactNode {
  const { mutate, isSuccess, reset } = useMutation({ mutationFn: addSeason });
  return (
    <form
      className="dev-row"
      onSubmit={(event) => {
        event.preventDefault();
        mutate(Number(new FormData(event.currentTarget).get("showId")));
      }}
    >
      <select name="showId" aria-label="Show" onChange={reset}>
        {SHOWS.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
      <button className="dev-button">Add a season</button>
      {isSuccess && <p role="status">Season added. Open the show to see it.</p>}
    </form>
  );
}
