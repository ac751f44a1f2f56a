import type { IconName } from "./icon";

/** The SF Symbol that a native menu shows for each icon. */
export const MENU_SYMBOLS = {
  arrow_downward: "arrow.down",
  arrow_upward: "arrow.up",
  bookmark: "bookmark",
  check_circle: "checkmark.circle",
  delete: "trash",
  done_all: "checklist.checked",
  info: "info.circle",
  ios_share: "square.and.arrow.up",
  play_circle: "play.circle",
  stop_circle: "stop.circle",
  visibility_off: "eye.slash",
} as const satisfies Partial<Record<IconName, string>>;

export type MenuIconName = keyof typeof MENU_SYMBOLS;
