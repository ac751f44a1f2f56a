import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import type { LibraryList } from "@/core/library/library-item";
import { LIST_LABELS } from "@/lib/labels";

/** Renders nothing for a title outside the library. */
export function ListBadge({ list }: { list: LibraryList | undefined }): ReactNode {
  return list && <Badge label={LIST_LABELS[list]} color={list} />;
}
