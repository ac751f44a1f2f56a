import { createRandom } from "../random";
import { type Box, CANVAS, createSvg } from "./drawing/canvas";
import { getEpisodeScene } from "./episode-scenes";
import { drawPosterTitle } from "./poster-title";
import { getTitleStyle } from "./title-style";

const BACKDROP_VIEW_BOX: Box = { x: CANVAS.left, y: 0, width: CANVAS.width, height: CANVAS.height };
const POSTER_VIEW_BOX: Box = { x: -300, y: 0, width: 600, height: 900 };
const UNTITLED_POSTER_VIEW_BOX: Box = { x: -260, y: 0, width: 520, height: 780 };

export function drawPoster(titleKey: string, title: string | undefined): string {
  const { drawScene, palette, lettering } = getTitleStyle(titleKey);
  if (!title) {
    return createSvg({ palette, seed: titleKey, viewBox: UNTITLED_POSTER_VIEW_BOX }, drawScene);
  }
  return createSvg({ palette, seed: titleKey, viewBox: POSTER_VIEW_BOX }, (canvas) => [
    drawScene(canvas),
    drawPosterTitle(canvas, title, lettering),
  ]);
}

export function drawBackdrop(titleKey: string): string {
  const { drawScene, palette } = getTitleStyle(titleKey);
  return createSvg({ palette, seed: titleKey, viewBox: BACKDROP_VIEW_BOX }, drawScene);
}

/** Draws an episode in its show's palette, with a crop that varies by episode. */
export function drawStill(titleKey: string, season: number, episode: number): string {
  const seed = `${titleKey}-${season}-${episode}`;
  const { drawScene, palette } = getTitleStyle(titleKey);
  const random = createRandom(seed);
  const cropRatio = random.getNumber(0.65, 0.85);
  const viewBox = {
    x: CANVAS.left + CANVAS.width * random.getNumber(0, 1 - cropRatio),
    y: CANVAS.height * (1 - cropRatio) * 0.35,
    width: CANVAS.width * cropRatio,
    height: CANVAS.height * cropRatio,
  };
  return createSvg({ palette, seed, viewBox }, getEpisodeScene(drawScene, season + episode));
}
