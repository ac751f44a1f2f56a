import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/pill-button";
import { openSearchTab } from "@/lib/navigation";

export function OpenSearchButton(): ReactNode {
  return <PillButton label="Search for a title" icon="search" onPress={openSearchTab} />;
}
