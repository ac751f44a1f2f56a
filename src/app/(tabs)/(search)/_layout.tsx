import type { ReactNode } from "react";

import { LargeTitleStack } from "@/components/navigation/large-title-stack";

export default function SearchLayout(): ReactNode {
  return <LargeTitleStack title="Search" />;
}
