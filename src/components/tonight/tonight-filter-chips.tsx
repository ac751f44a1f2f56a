import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip, ChipRow, ChoiceChips, MenuChip, type Option } from "@/components/ui/chip";
import type { Genre } from "@/core/recommendations/title-filter";
import type { TonightFilter } from "@/core/recommendations/tonight-picks";
import { getGenreName } from "@/core/titles/genres";
import type { MediaType } from "@/core/titles/title";
import { settingsAtom } from "@/store/library-atoms";

const RUNTIME_OPTIONS: Option<number | null>[] = [
  { value: 30, label: "30 min" },
  { value: 60, label: "1 hour" },
  { value: 120, label: "2 hours" },
  { value: null, label: "Any length" },
];

const PICK_TYPE_OPTIONS: Option<MediaType>[] = [
  { value: "movie", label: "Movies" },
  { value: "tv", label: "Episodes" },
];

interface TonightFilterChipsProps {
  filter: TonightFilter;
  genres: Genre[];
  onChange: (update: Partial<TonightFilter>) => void;
}

export function TonightFilterChips({
  filter,
  genres,
  onChange,
}: TonightFilterChipsProps): ReactNode {
  const settings = useAtomValue(settingsAtom);
  const genreName = filter.genreId === null ? undefined : getGenreName(filter.genreId);

  function toggleServices(): void {
    onChange({ services: filter.services ? null : settings });
    if (settings.providerIds.length === 0) router.navigate("/services");
  }

  return (
    <View className="pt-1 pb-3">
      <ChipRow>
        <ChoiceChips
          options={RUNTIME_OPTIONS}
          value={filter.maxRuntimeMinutes}
          onChange={(maxRuntimeMinutes) => onChange({ maxRuntimeMinutes })}
        />
      </ChipRow>
      <ChipRow>
        <Chip label="My services" isSelected={filter.services !== null} onPress={toggleServices} />
        {PICK_TYPE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === filter.mediaType}
            onPress={() => onChange({ mediaType: value === filter.mediaType ? null : value })}
          />
        ))}
        <MenuChip
          label={genreName ?? "Genre"}
          isSelected={filter.genreId !== null}
          items={[{ id: null, name: "Any genre" }, ...genres].map(({ id, name }) => ({
            label: name,
            isChecked: id === filter.genreId,
            onSelect: () => onChange({ genreId: id }),
          }))}
        />
      </ChipRow>
    </View>
  );
}
