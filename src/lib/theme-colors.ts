import { memoize } from "es-toolkit";
import { Uniwind } from "uniwind";

/** The tokens of global.css that colour text and icons. */
export type ContentColor =
  | "foreground"
  | "secondary"
  | "muted"
  | "accent"
  | "on-accent"
  | "watchlist"
  | "watched"
  | "destructive";

export type SurfaceColor = "background" | "card" | "raised" | "overlay" | "separator";

/** Returns a token's value, for props that take a colour. The app has one theme, so it is constant. */
export const getThemeColor = memoize((token: ContentColor | SurfaceColor): string =>
  String(Uniwind.getCSSVariable(`--color-${token}`)),
);
