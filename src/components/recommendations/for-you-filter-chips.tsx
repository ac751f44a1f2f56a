import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip, ChipRow, ChoiceChips } from "@/components/ui/chip";
import type { Genre, TitleFilter } from "@/core/recommendations/title-filter";
import { MEDIA_TYPE_OPTIONS } from "@/lib/labels";

interface ForYouFilterChipsProps {
  filter: TitleFilter;
  genres: Genre[];
  onChange: (filter: TitleFilter) => void;
}

export function ForYouFilterChips({ filter, genres, onChange }: ForYouFilterChipsProps): ReactNode {
  return (
    <View className="pt-1">
      <ChipRow>
        <ChoiceChips
          options={MEDIA_TYPE_OPTIONS}
          value={filter.mediaType}
          onChange={(mediaType) => onChange({ ...filter, mediaType })}
        />
      </ChipRow>
      <View className="min-h-11">
        <ChipRow>
          {genres.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === filter.genreId}
              onPress={() => onChange({ ...filter, genreId: id === filter.genreId ? null : id })}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
