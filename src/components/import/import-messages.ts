import { formatEpisodeCode } from "@/core/episodes/episode";
import {
  type ImportProblem,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from "@/core/imports/import-error";
import type { SkipReason, SourceEpisode } from "@/core/imports/import-row";
import { formatNumber } from "@/lib/format-text";

export function describeProblem(problem: ImportProblem): string {
  switch (problem.code) {
    case "tooLarge":
      return `An import can hold up to ${MAX_IMPORT_MEGABYTES} MB, unpacked. Choose fewer files at a time.`;
    case "tooManyRows":
      return `An import can hold up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Choose fewer files at a time.`;
    case "noRows":
      return "There are no titles in what you chose. Export your data again, then choose the new file.";
    case "ambiguousDate":
      return `Row ${formatNumber(problem.rowNumber)} of “${problem.fileName}” has the date ${problem.value}, and the other dates don’t show which number is the day.`;
    case "emptyFile":
      return `“${problem.fileName}” is empty. Download it again.`;
    case "unrecognizedFile":
      return `“${problem.fileName}” doesn’t look like an export from Letterboxd, IMDb, Trakt, TV Time or Cuemark. If you edited it, keep its column names and save it as CSV (UTF-8).`;
    case "damagedArchive":
      return `“${problem.fileName}” is damaged or has a password. Unzip it in Files and choose the files inside, or download it again.`;
    case "invalidJson":
      return `“${problem.fileName}” isn’t valid JSON. It may be cut short or edited. Choose the original file.`;
    case "unknownLetterboxdList":
      return `“${problem.fileName}” could be films you’ve seen or films to see. Rename it watched.csv or watchlist.csv.`;
    case "missingColumn":
      return `“${problem.fileName}” has no “${problem.column}” column. Choose the original file.`;
    case "unbalancedQuote":
      return `Row ${formatNumber(problem.rowNumber)} of “${problem.fileName}” has a stray quotation mark. Remove it, or choose the original file.`;
    case "newerExport":
      return `“${problem.fileName}” was made by a newer version of Cuemark. Update the app, then try again.`;
    case "invalidExport":
      return `“${problem.fileName}” is damaged: the value at ${problem.path} isn’t valid.`;
    case "exportNotAlone":
      return `“${problem.fileName}” is a Cuemark export. Import it on its own, then import the other files.`;
  }
}

function describeEpisode({ season, episode }: SourceEpisode): string {
  return season === undefined || episode === undefined
    ? "This episode"
    : formatEpisodeCode({ season, episode });
}

export function describeSkipReason(reason: SkipReason): string {
  switch (reason.code) {
    case "invalidValue":
      return `${reason.field} can’t be “${reason.value}”`;
    case "unknownEpisode":
      return `${describeEpisode(reason.episode)} isn’t in the catalog`;
    case "extraCells":
      return "The row has more cells than there are columns";
    case "missingTitle":
      return "The row names no title";
    case "videoGame":
      return "Video games aren’t imported";
    case "partOfShow":
      return "Episodes and seasons can’t be rated or listed on their own";
    case "notFollowed":
      return "You no longer follow this show";
    case "unsupportedEntry":
      return "Not a viewing, a rating or a watchlist entry";
    case "stoppedBeforeStart":
      return "Stopped, with no watched episode in these files";
    case "customListExcluded":
      return "You left your lists out";
  }
}
