import { router } from "expo-router";
import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { Chip, ChipRow, ChoiceChips, MenuChip, type Option } from "@/components/ui/chip";
import type { ShowFilterStatus } from "@/core/library/library-filter";
import type { LibraryList } from "@/core/library/library-item";
import { MEDIA_TYPE_OPTIONS, SHOW_STATUS_LABELS } from "@/lib/labels";
import { settingsAtom } from "@/store/library-atoms";
import { libraryFilterAtom } from "@/store/library-view-atoms";

const ANY_STATUS = { value: null, label: "Any status" };
const STATUS_OPTIONS: Option<ShowFilterStatus | null>[] = [
  ANY_STATUS,
  { value: "watching", label: SHOW_STATUS_LABELS.watching },
  { value: "caughtUp", label: SHOW_STATUS_LABELS.caughtUp },
  { value: "stopped", label: SHOW_STATUS_LABELS.stopped },
  { value: "none", label: "No episodes marked" },
];

export function LibraryFilterChips({ list }: { list: LibraryList }): ReactNode {
  const [filter, setFilter] = useAtom(libraryFilterAtom);
  const hasServices = useAtomValue(settingsAtom).providerIds.length > 0;
  const selectedStatus =
    STATUS_OPTIONS.find(({ value }) => value === filter.showStatus) ?? ANY_STATUS;

  function toggleServicesFilter(): void {
    const isOnServicesOnly = !filter.isOnServicesOnly;
    setFilter({ ...filter, isOnServicesOnly });
    if (isOnServicesOnly && !hasServices) router.navigate("/services");
  }

  return (
    <ChipRow>
      <ChoiceChips
        options={MEDIA_TYPE_OPTIONS}
        value={filter.mediaType}
        onChange={(mediaType) => setFilter({ ...filter, mediaType })}
      />
      {list === "watched" && filter.mediaType === "tv" && (
        <MenuChip
          label={selectedStatus.label}
          isSelected={selectedStatus !== ANY_STATUS}
          items={STATUS_OPTIONS.map(({ value, label }) => ({
            label,
            isChecked: value === filter.showStatus,
            onSelect: () => setFilter({ ...filter, showStatus: value }),
          }))}
        />
      )}
      {list === "watchlist" && (
        <Chip
          label="On my services"
          isSelected={filter.isOnServicesOnly}
          onPress={toggleServicesFilter}
        />
      )}
    </ChipRow>
  );
}
