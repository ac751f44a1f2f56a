import { router, Stack, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { MatchScreen } from "@/components/import/match-screen";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { useImportContext } from "@/hooks/use-import-context";
import { importStateAtom } from "@/jobs/import/import-state";
import { chooseMatch } from "@/jobs/import/prepare-import";

export default function ImportMatchRoute(): ReactNode {
  const params = useLocalSearchParams();
  const context = useImportContext();
  const state = useAtomValue(importStateAtom);
  const preview = state.step === "preview" ? state.preview : null;
  const group = preview?.draft.groups.find(({ groupId }) => String(groupId) === params.groupId);
  if (!preview || !group) return <NotFoundScreen />;

  return (
    <>
      <Stack.Screen options={{ title: "Find a match" }} />
      <MatchScreen
        group={group}
        onChoose={(title) => {
          void chooseMatch(context, preview, group.groupId, title);
          router.dismissTo("/import");
        }}
      />
    </>
  );
}
