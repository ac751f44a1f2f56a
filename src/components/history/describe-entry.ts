import { formatEpisodeCode } from "@/core/episodes/episode";
import { renumberMark } from "@/core/episodes/marked-episodes";
import type { HistoryEntry } from "@/core/history/history";
import { formatCount, joinMetadata } from "@/lib/format-text";

/** Returns "2016 · Movie", "S2E4 · Woe’s Hollow" or "S2E1–E3 · 3 episodes". */
export function describeEntry({ item, marks }: HistoryEntry): string {
  const [firstMark, ...laterMarks] = marks;
  if (!firstMark) return joinMetadata(item.releaseYear, "Movie");

  const firstCode = formatEpisodeCode(renumberMark(firstMark));
  const lastMark = laterMarks.at(-1);
  if (!lastMark) return joinMetadata(firstCode, firstMark.episode?.name);
  return joinMetadata(
    `${firstCode}–E${renumberMark(lastMark).episode}`,
    formatCount(marks.length, "episode"),
  );
}
