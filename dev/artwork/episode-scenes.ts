import type { Scene } from "./drawing/canvas";
import { SCENES } from "./scene-registry";

type SceneName = keyof typeof SCENES;

const COUNTRYSIDE: SceneName[] = ["forest", "house", "ridges", "cavern", "hilltop"];

/** Groups of scenes that can appear in the same show. The first group with its scene applies. */
const SCENE_GROUPS: SceneName[][] = [
  COUNTRYSIDE,
  ["skyline", "window", "rain-street", "bridge", "diner", "stadium"],
  ["corridor", "stairs", "forest", "window", "vortex", "house"],
  ["planet", "orbit", "twin-suns", "hyperspace", "monolith", "black-hole"],
  ["mesas", "road", "house", "dunes", "diner"],
  ["sea", "tall-ship", "lighthouse", "underwater", "palms"],
  ["pagoda", "ridges", "tall-ship", "forest", "sea"],
  ["castle", "ridges", "stairs", "forest", "tall-ship"],
  ["mansion", "stage", "window", "viaduct", "clock", "chess"],
  ["power-plant", "corridor", "rain-street", "window", "stairs"],
];

/** Cycles through the scenes that suit `showScene`, so that consecutive episodes differ. */
export function getEpisodeScene(showScene: Scene, episodeIndex: number): Scene {
  const group =
    SCENE_GROUPS.find((names) => names.some((name) => SCENES[name] === showScene)) ?? COUNTRYSIDE;
  const sceneName = group[episodeIndex % group.length];
  return sceneName ? SCENES[sceneName] : showScene;
}
