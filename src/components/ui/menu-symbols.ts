import type { IconName } from "./icon";

/** The SF Symbol that a native menu shows for each icon. */
export const MENU_SYMBOLS = {
  bookmark: "bookmark",
  check_circle: "checkmark.circle",
  delete: "trash",
  done_all: "checklist.checked",
  ios_share: "square.and.arrow.up",
  play_circle: "play.circle",
  stop_circle: "stop.circle",
  visibility_off: "eye.slash",
} as const satisfies Partial<Record<IconName, string>>;

export type MenuIconName = keyof typeof MENU_SYMBOLS;
