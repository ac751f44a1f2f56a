import type { ReactNode } from "react";

import { LargeTitleStack } from "@/components/navigation/large-title-stack";

export default function LibraryLayout(): ReactNode {
  return <LargeTitleStack title="Library" />;
}
