import { useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { MatchScreen } from "@/components/import/match-screen";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { importStateAtom } from "@/jobs/import/import-state";

export default function ImportMatchRoute(): ReactNode {
  const params = useLocalSearchParams();
  const state = useAtomValue(importStateAtom);
  const preview = state.step === "preview" ? state.preview : null;
  const group = preview?.draft.groups.find(({ groupId }) => String(groupId) === params.groupId);
  if (!preview || !group) return <NotFoundScreen />;
  return <MatchScreen preview={preview} group={group} />;
}
