import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { WatchDateScreen } from "@/components/history/watch-date-screen";
import { editedEntryAtom } from "@/store/history/history-atoms";

export default function WatchDateRoute(): ReactNode {
  const entry = useAtomValue(editedEntryAtom);
  return entry ? <WatchDateScreen entry={entry} /> : <Redirect href="/history" />;
}
