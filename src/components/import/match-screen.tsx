import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import type { MatchedGroup } from "@/core/imports/matching/row-group";
import type { TitleSnapshot } from "@/core/titles/title";
import type { ImportPreview } from "@/jobs/import/import-preview";
import { chooseMatch } from "@/jobs/import/prepare-import";

import { MatchSearch } from "./match-search";
import { useImportContext } from "./use-import-context";

interface MatchScreenProps {
  preview: ImportPreview;
  group: MatchedGroup;
}

/** Lets the user choose the catalog title for a `group` that was not matched automatically. */
export function MatchScreen({ preview, group }: MatchScreenProps): ReactNode {
  const context = useImportContext();

  function chooseTitle(title: TitleSnapshot): void {
    void chooseMatch(context, preview, group.groupId, title);
    router.dismissTo("/import");
  }

  return (
    <>
      <Stack.Screen options={{ title: "Find a match" }} />
      <MatchSearch group={group} onChoose={chooseTitle} />
    </>
  );
}
