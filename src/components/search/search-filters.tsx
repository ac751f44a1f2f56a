import type { ReactNode } from "react";
import { View } from "react-native";

import { ChipRow, ChoiceChips } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { useIsOnline } from "@/hooks/use-is-online";
import { MEDIA_TYPE_OPTIONS } from "@/lib/labels";

import type { SearchResultType } from "./use-search-results";

const RESULT_TYPE_OPTIONS = [...MEDIA_TYPE_OPTIONS, { value: "person", label: "People" }] as const;

interface SearchFiltersProps {
  resultType: SearchResultType | null;
  onChange: (resultType: SearchResultType | null) => void;
  hasResults: boolean;
}

export function SearchFilters({ resultType, onChange, hasResults }: SearchFiltersProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline && !hasResults) return null;
  return (
    <View className="gap-2 py-1">
      <ChipRow>
        <ChoiceChips options={RESULT_TYPE_OPTIONS} value={resultType} onChange={onChange} />
      </ChipRow>
      {!isOnline && (
        <Notice
          icon="wifi_off"
          title="Search needs a connection"
          message="These are saved results."
        />
      )}
    </View>
  );
}
