// Usage: npm run app-icons
// Draws a strip of film whose lit frame carries a cue mark: the circle in the top-right corner
// that tells a projectionist to start the next reel.
import sharp from "sharp";

interface IconColors {
  highlight: string;
  base: string;
  shade: string;
  ring: string;
}

interface IconVariant {
  fileName: string;
  colors: IconColors;
  /** Without a background, the PNG is transparent. With one, it has no alpha channel. */
  background?: { top: string; bottom: string };
  scale?: number;
}

const AMBER: IconColors = {
  highlight: "#ffc677",
  base: "#fba952",
  shade: "#e4772b",
  ring: "#fff6e5",
};
const GRAYSCALE: IconColors = {
  highlight: "#e2e2e2",
  base: "#cccccc",
  shade: "#999999",
  ring: "#ffffff",
};

const ICON_VARIANTS: IconVariant[] = [
  // The App Store rejects a default icon that has an alpha channel.
  { fileName: "icon-light.png", colors: AMBER, background: { top: "#2a1f17", bottom: "#0c0907" } },
  // iOS draws its own background behind the dark icon.
  { fileName: "icon-dark.png", colors: AMBER },
  // iOS maps the luminance of an opaque grayscale image to the user's tint.
  { fileName: "icon-tinted.png", colors: GRAYSCALE, background: { top: "#000", bottom: "#000" } },
  // Android's masks only guarantee a central circle of 66/108 of the width.
  { fileName: "android-icon-foreground.png", colors: AMBER, scale: 0.64 },
  { fileName: "splash-icon.png", colors: AMBER },
];

const FRAME_PITCH = 680;
const PERFORATION_CENTERS = [-255, -85, 85, 255];
const CUE_MARK = 'cx="164" cy="-84" r="84"';
const FULL_AREA = 'x="-512" y="-512" width="1024" height="1024"';

function drawFilmFrame(centerX: number, fill: string): string {
  const perforations = PERFORATION_CENTERS.flatMap((x) =>
    [-356, 284].map(
      (y) => `<rect x="${centerX + x - 50}" y="${y}" width="100" height="72" rx="22"/>`,
    ),
  );
  return `<g fill="${fill}">
    <rect x="${centerX - 318}" y="-238" width="636" height="476" rx="64"/>${perforations.join("")}
  </g>`;
}

function drawIcon({ colors, background, scale = 1 }: IconVariant): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${background?.top ?? "transparent"}"/>
      <stop offset="1" stop-color="${background?.bottom ?? "transparent"}"/>
    </linearGradient>
    <linearGradient id="lit" gradientUnits="userSpaceOnUse" x1="300" y1="-340" x2="-300" y2="340">
      <stop stop-color="${colors.highlight}"/>
      <stop offset="0.4" stop-color="${colors.base}"/>
      <stop offset="1" stop-color="${colors.shade}"/>
    </linearGradient>
    <linearGradient id="unlit" gradientUnits="userSpaceOnUse" x1="-512" x2="512">
      <stop stop-color="${colors.shade}" stop-opacity="0"/>
      <stop offset="0.15" stop-color="${colors.shade}" stop-opacity="0.4"/>
      <stop offset="0.85" stop-color="${colors.shade}" stop-opacity="0.4"/>
      <stop offset="1" stop-color="${colors.shade}" stop-opacity="0"/>
    </linearGradient>
    <mask id="cue-mark"><rect ${FULL_AREA} fill="white"/><circle ${CUE_MARK}/></mask>
    <rect ${FULL_AREA} fill="url(#background)"/>
    <g transform="scale(${scale})">
      ${drawFilmFrame(-FRAME_PITCH, "url(#unlit)")}
      ${drawFilmFrame(FRAME_PITCH, "url(#unlit)")}
      <g mask="url(#cue-mark)">${drawFilmFrame(0, "url(#lit)")}</g>
      <circle ${CUE_MARK} fill="none" stroke="${colors.ring}" stroke-width="24"/>
    </g>
  </svg>`;
}

async function writeIcon(variant: IconVariant): Promise<void> {
  const image = sharp(Buffer.from(drawIcon(variant)));
  if (variant.background) image.removeAlpha();
  await image.toFile(`assets/${variant.fileName}`);
}

void Promise.all(ICON_VARIANTS.map(writeIcon));
