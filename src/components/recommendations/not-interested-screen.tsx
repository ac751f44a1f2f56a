import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { TitleRow } from "@/components/titles/title-row";
import { TitleTags } from "@/components/titles/title-tags";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenList } from "@/components/ui/screen-list";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import type { Dismissal } from "@/core/records/record";
import { getTitleKey } from "@/core/titles/title";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { useOpenTitle } from "@/hooks/use-open-title";
import { describeTitle } from "@/lib/format-title";
import { restoreDismissedTitle } from "@/store/library-actions";
import { dismissalsAtom } from "@/store/library-atoms";

function DismissalRow({ dismissal }: { dismissal: Dismissal }): ReactNode {
  const { title } = dismissal;
  const openTitle = useOpenTitle();
  const writeLibrary = useLibraryWrite();

  function restoreTitle(): void {
    writeLibrary((store) => restoreDismissedTitle(store, dismissal), `Restored ${title}`);
  }

  return (
    <TitleRow
      title={dismissal}
      accessibilityLabel={describeTitle(dismissal)}
      onPress={() => openTitle(dismissal)}
      control={
        <TextButton
          label="Restore"
          accessibilityLabel={`Restore ${title}`}
          onPress={restoreTitle}
        />
      }
    >
      <TitleTags title={dismissal} />
    </TitleRow>
  );
}

export function NotInterestedScreen(): ReactNode {
  const dismissalsByKey = useAtomValue(dismissalsAtom);
  const dismissals = [...dismissalsByKey.values()].sort((a, b) => b.dismissedAt - a.dismissedAt);

  return (
    <>
      <Stack.Screen options={{ title: "Not interested" }} />
      <DoubleTapGuard actionKey={dismissals.length} className="flex-1">
        <ScreenList
          data={dismissals}
          keyExtractor={getTitleKey}
          renderItem={({ item }) => <DismissalRow dismissal={item} />}
          ListHeaderComponent={
            dismissals.length > 0 ? (
              <Text color="muted" className="px-4 pt-2 pb-3">
                These titles are left out of your recommendations.
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="visibility_off"
              title="Nothing dismissed"
              message="Choose “Not interested” on a recommendation to stop seeing it. You can restore it here."
            />
          }
        />
      </DoubleTapGuard>
    </>
  );
}
