import type { ReactNode } from "react";

import { LargeTitleStack } from "@/components/navigation/large-title-stack";

export default function SettingsLayout(): ReactNode {
  return <LargeTitleStack title="Settings" />;
}
