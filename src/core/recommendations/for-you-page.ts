import type { BecauseRow } from "./because-rows";
import type { Recommendation } from "./recommendation";

const TOP_PICK_COUNT = 8;
const MAX_ROW_COUNT = 6;
const MIN_ROW_LENGTH = 3;
const MAX_ROW_LENGTH = 10;

export interface ForYouPage {
  topPicks: Recommendation[];
  becauseRows: BecauseRow[];
}

/** Returns the part of `rankings` that the For you screen shows. No title appears twice. */
export function selectForYouPage(
  rankings: ForYouPage,
  isIncluded: (recommendation: Recommendation) => boolean,
): ForYouPage {
  const topPicks = rankings.topPicks.filter(isIncluded).slice(0, TOP_PICK_COUNT);
  const shownKeys = new Set(topPicks.map(({ key }) => key));

  const becauseRows: BecauseRow[] = [];
  for (const row of rankings.becauseRows) {
    const recommendations = row.recommendations
      .filter((recommendation) => isIncluded(recommendation) && !shownKeys.has(recommendation.key))
      .slice(0, MAX_ROW_LENGTH);
    if (recommendations.length < MIN_ROW_LENGTH) continue;
    for (const { key } of recommendations) shownKeys.add(key);
    becauseRows.push({ ...row, recommendations });
  }
  return { topPicks, becauseRows: becauseRows.slice(0, MAX_ROW_COUNT) };
}
