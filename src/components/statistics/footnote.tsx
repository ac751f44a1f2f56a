import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";

export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="metadata" color="muted" className="px-4 pt-1.5">
      {children}
    </Text>
  );
}
