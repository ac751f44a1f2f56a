import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { SyncStatusCard } from "@/components/sync/sync-status-card";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { useRegionName } from "@/hooks/use-region-name";
import { formatNumber } from "@/lib/format-text";
import { SORT_FIELD_LABELS } from "@/lib/labels";
import { dismissalsAtom, settingsAtom } from "@/store/library-atoms";

import { Attribution } from "./attribution";
import { AUTO_COMPLETE_TEXT } from "./auto-complete-text";
import { ExportRow } from "./export-row";

function formatSelectionCount(count: number): string {
  return count === 0 ? "None" : formatNumber(count);
}

export function SettingsScreen(): ReactNode {
  const settings = useAtomValue(settingsAtom);
  const dismissals = useAtomValue(dismissalsAtom);
  const regionName = useRegionName();

  return (
    <ScreenScrollView>
      <SyncStatusCard />
      <RowGroup title="Where to watch">
        <Row
          icon="public"
          label="Region"
          value={regionName}
          onPress={() => router.navigate("/region")}
        />
        <Row
          icon="tv"
          label="My services"
          value={formatSelectionCount(settings.providerIds.length)}
          onPress={() => router.navigate("/services")}
        />
      </RowGroup>
      <RowGroup title="Library">
        <Row
          icon="swap_vert"
          label="Default sort"
          value={SORT_FIELD_LABELS[settings.defaultSort]}
          onPress={() => router.navigate("/default-sort")}
        />
        <Row
          icon="done_all"
          label="Mark earlier episodes"
          value={AUTO_COMPLETE_TEXT[settings.autoCompleteMode].label}
          onPress={() => router.navigate("/auto-complete")}
        />
        <Row
          icon="visibility_off"
          label="Not interested"
          value={formatSelectionCount(dismissals.size)}
          onPress={() => router.navigate("/not-interested")}
        />
      </RowGroup>
      <RowGroup title="Your data">
        <Row icon="download" label="Import" onPress={() => router.navigate("/import")} />
        <ExportRow label="Export" />
        <Row
          icon="delete"
          label="Delete all library data"
          isDestructive
          onPress={() => router.navigate("/delete-library")}
        />
      </RowGroup>
      <RowGroup title="About">
        <Row icon="lock" label="Privacy" onPress={() => router.navigate("/privacy")} />
      </RowGroup>
      <Attribution />
    </ScreenScrollView>
  );
}
