import { drawBlackHoleScene } from "./scenes/black-hole";
import { drawBridgeScene } from "./scenes/bridge";
import { drawCastleScene } from "./scenes/castle";
import { drawCavernScene } from "./scenes/cavern";
import { drawChessScene } from "./scenes/chess";
import { drawClockScene } from "./scenes/clock";
import { drawCorridorScene } from "./scenes/corridor";
import { drawDigitalRainScene } from "./scenes/digital-rain";
import { drawDinerScene } from "./scenes/diner";
import { drawDinosaurScene } from "./scenes/dinosaur";
import { drawDunesScene } from "./scenes/dunes";
import { drawFireballScene } from "./scenes/fireball";
import { drawForestScene } from "./scenes/forest";
import { drawHilltopScene } from "./scenes/hilltop";
import { drawHouseScene } from "./scenes/house";
import { drawHyperspaceScene } from "./scenes/hyperspace";
import { drawLighthouseScene } from "./scenes/lighthouse";
import { drawMansionScene } from "./scenes/mansion";
import { drawMesasScene } from "./scenes/mesas";
import { drawMonolithScene } from "./scenes/monolith";
import { drawOrbitScene } from "./scenes/orbit";
import { drawPagodaScene } from "./scenes/pagoda";
import { drawPalmsScene } from "./scenes/palms";
import { drawPlanetScene } from "./scenes/planet";
import { drawPowerPlantScene } from "./scenes/power-plant";
import { drawRadioTelescopeScene } from "./scenes/radio-telescope";
import { drawRainStreetScene } from "./scenes/rain-street";
import { drawRidgesScene } from "./scenes/ridges";
import { drawRoadScene } from "./scenes/road";
import { drawSeaScene } from "./scenes/sea";
import { drawSearchlightScene } from "./scenes/searchlight";
import { drawShellScene } from "./scenes/shell";
import { drawSkylineScene } from "./scenes/skyline";
import { drawStadiumScene } from "./scenes/stadium";
import { drawStageScene } from "./scenes/stage";
import { drawStairsScene } from "./scenes/stairs";
import { drawTallShipScene } from "./scenes/tall-ship";
import { drawTwinSunsScene } from "./scenes/twin-suns";
import { drawUnderwaterScene } from "./scenes/underwater";
import { drawViaductScene } from "./scenes/viaduct";
import { drawVortexScene } from "./scenes/vortex";
import { drawWindowScene } from "./scenes/window";

export const SCENES = {
  "black-hole": drawBlackHoleScene,
  bridge: drawBridgeScene,
  castle: drawCastleScene,
  cavern: drawCavernScene,
  chess: drawChessScene,
  clock: drawClockScene,
  corridor: drawCorridorScene,
  "digital-rain": drawDigitalRainScene,
  diner: drawDinerScene,
  dinosaur: drawDinosaurScene,
  dunes: drawDunesScene,
  fireball: drawFireballScene,
  forest: drawForestScene,
  hilltop: drawHilltopScene,
  house: drawHouseScene,
  hyperspace: drawHyperspaceScene,
  lighthouse: drawLighthouseScene,
  mansion: drawMansionScene,
  mesas: drawMesasScene,
  monolith: drawMonolithScene,
  orbit: drawOrbitScene,
  pagoda: drawPagodaScene,
  palms: drawPalmsScene,
  planet: drawPlanetScene,
  "power-plant": drawPowerPlantScene,
  "radio-telescope": drawRadioTelescopeScene,
  "rain-street": drawRainStreetScene,
  ridges: drawRidgesScene,
  road: drawRoadScene,
  sea: drawSeaScene,
  searchlight: drawSearchlightScene,
  shell: drawShellScene,
  skyline: drawSkylineScene,
  stadium: drawStadiumScene,
  stage: drawStageScene,
  stairs: drawStairsScene,
  "tall-ship": drawTallShipScene,
  "twin-suns": drawTwinSunsScene,
  underwater: drawUnderwaterScene,
  viaduct: drawViaductScene,
  vortex: drawVortexScene,
  window: drawWindowScene,
};
