import { clsx } from "clsx";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "./button";

/** A capsule-shaped button, for empty states and for use over artwork. */
export function PillButton({ className, ...props }: ButtonProps): ReactNode {
  return <Button className={clsx("rounded-full", className)} {...props} />;
}
