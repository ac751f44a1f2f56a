import { union, xor } from "es-toolkit";
import { useState } from "react";

interface ExpandedSeasons {
  expandedSeasons: number[];
  toggleSeason: (season: number) => void;
}

/**
 * Expands `currentSeason` whenever it advances. An earlier season is never expanded or collapsed
 * automatically, because that would move the rows under the user's finger.
 */
export function useExpandedSeasons(currentSeason: number): ExpandedSeasons {
  const [expandedSeasons, setExpandedSeasons] = useState([currentSeason]);
  const [previousSeason, setPreviousSeason] = useState(currentSeason);
  if (currentSeason > previousSeason) {
    setPreviousSeason(currentSeason);
    setExpandedSeasons(union(expandedSeasons, [currentSeason]));
  }
  return {
    expandedSeasons,
    toggleSeason: (season) => setExpandedSeasons((seasons) => xor(seasons, [season])),
  };
}
