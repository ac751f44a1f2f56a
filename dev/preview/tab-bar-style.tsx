import "./tab-bar.css";
import type { ReactNode } from "react";

import iconPaths from "@/components/ui/icon-paths.json";

const TAB_ICON_NAMES = ["home", "video_library", "search", "settings"] as const;

const TAB_ICON_RULES = TAB_ICON_NAMES.map((iconName, index) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 960 960"><path d="${iconPaths[iconName]}"/></svg>`;
  return `[role="tab"]:nth-child(${index + 1}) { --tab-icon: url("data:image/svg+xml,${encodeURIComponent(svg)}") }`;
});

export function TabBarStyle(): ReactNode {
  return <style>{TAB_ICON_RULES.join("\n")}</style>;
}
