import { drawPortrait } from "./portrait";
import { drawProviderTile } from "./provider-tile";
import { drawBackdrop, drawPoster, drawStill } from "./title-images";

/**
 * TMDB's size names. Several kinds of image share most of them, so `defaultKind` is the kind that
 * the app most often requests at that size. It applies to paths that do not name their kind.
 */
export const IMAGE_SIZES = new Map<string, ImageSize>([
  ["w45", { width: 45, defaultKind: "logo" }],
  ["w92", { width: 92, defaultKind: "poster" }],
  ["w154", { width: 154, defaultKind: "poster" }],
  ["w185", { width: 185, defaultKind: "poster" }],
  ["w300", { width: 300, defaultKind: "backdrop" }],
  ["w342", { width: 342, defaultKind: "poster" }],
  ["w500", { width: 500, defaultKind: "poster" }],
  ["w780", { width: 780, defaultKind: "backdrop" }],
  ["w1280", { width: 1280, defaultKind: "backdrop" }],
  ["h632", { height: 632, defaultKind: "profile" }],
  ["original", { height: 1080, defaultKind: "backdrop" }],
]);

export interface ImageSize {
  width?: number;
  height?: number;
  defaultKind: "poster" | "backdrop" | "profile" | "logo";
}

const KIND_PATTERN = /^\/(poster|backdrop|still|profile|logo)-/;
const TITLE_PATTERN = /(movie|tv|collection)-\d+/;
const EPISODE_PATTERN = /-(\d+)-(\d+)\.jpg$/;

/** Returns the SVG for an image path. `name` is the title or provider that the image shows. */
export function drawArtwork(path: string, size: ImageSize, name: string | undefined): string {
  const titleKey = TITLE_PATTERN.exec(path)?.[0] ?? path;
  switch (KIND_PATTERN.exec(path)?.[1] ?? size.defaultKind) {
    case "backdrop":
      return drawBackdrop(titleKey);
    case "still": {
      const [, season = 0, episode = 0] = EPISODE_PATTERN.exec(path) ?? [];
      return drawStill(titleKey, Number(season), Number(episode));
    }
    case "profile":
      return drawPortrait(path);
    case "logo":
      return drawProviderTile(path, name);
    default:
      return drawPoster(titleKey, name);
  }
}
