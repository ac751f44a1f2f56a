import { useCSSVariable } from "uniwind";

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

/** Returns a token's value, for props that take a colour instead of a class name. */
export function useThemeColor(token: ContentColor | SurfaceColor): string {
  return String(useCSSVariable(`--color-${token}`));
}
