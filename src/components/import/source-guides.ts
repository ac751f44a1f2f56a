import type { IconName } from "@/components/ui/icon";
import type { ImportSource } from "@/core/imports/import-row";

export interface SourceGuide {
  name: string;
  icon: IconName;
  contents: string;
  steps: string[];
}

export const SOURCE_GUIDES: Record<ImportSource, SourceGuide> = {
  letterboxd: {
    name: "Letterboxd",
    icon: "movie",
    contents: "Diary, ratings, watchlist and lists",
    steps: [
      "On letterboxd.com, open Settings, then Data.",
      "Export your data and save the ZIP.",
      "Choose that ZIP here, without unzipping it.",
    ],
  },
  imdb: {
    name: "IMDb",
    icon: "star",
    contents: "Ratings and watchlist",
    steps: [
      "On imdb.com, open Your ratings and select Export. Do the same in Your Watchlist.",
      "Download both from imdb.com/exports.",
      "Choose the two CSV files here together.",
    ],
  },
  trakt: {
    name: "Trakt",
    icon: "history",
    contents: "History, ratings and watchlist",
    steps: [
      "On trakt.tv, open Settings, then Data.",
      "Export your data and save the ZIP.",
      "Choose that ZIP here, without unzipping it.",
    ],
  },
  tvTime: {
    name: "TV Time",
    icon: "tv",
    contents: "Shows, episodes and movies",
    steps: [
      "Find the ZIP that TV Time sent when you requested your data.",
      "If it has a password, unzip it in Files first.",
      "Choose the ZIP here, or the files named tracking-prod-records.",
    ],
  },
  cuemark: {
    name: "Cuemark",
    icon: "video_library",
    contents: "A library that you exported",
    steps: [
      "In Cuemark’s Settings, select Export and save the file.",
      "Choose that file here. It restores your settings too.",
    ],
  },
};
