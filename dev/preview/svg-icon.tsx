import type { ReactNode } from "react";

import iconPaths from "@/components/ui/icon-paths.json";

interface SvgIconProps {
  name: keyof typeof iconPaths;
  size?: number;
}

/** One of the app's icons as a DOM element, in the inherited text colour. */
export function SvgIcon({ name, size = 20 }: SvgIconProps): ReactNode {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 960 960" fill="currentColor">
      <path d={iconPaths[name]} />
    </svg>
  );
}
