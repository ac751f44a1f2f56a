import { uniqBy } from "es-toolkit";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Section } from "@/components/ui/section";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { formatRelativeDate } from "@/lib/format-date";
import { todayAtom } from "@/store/environment";
import { upcomingReleasesAtom } from "@/store/episodes/upcoming-atoms";

import { ReleaseRow } from "./release-row";

const MAX_ROW_COUNT = 3;

/** Shows the next release of the first few titles, and nothing if no release is known. */
export function NextReleasesSection(): ReactNode {
  const releases = useFocusedAtomValue(upcomingReleasesAtom);
  const today = useAtomValue(todayAtom);
  if (releases.length === 0) return null;

  const nextReleases = uniqBy(releases, ({ item }) => item.key).slice(0, MAX_ROW_COUNT);
  return (
    <Section
      icon="calendar_month"
      title="Upcoming"
      action={{
        label: "See all",
        accessibilityLabel: "See all upcoming",
        onPress: () => router.navigate("/upcoming"),
      }}
    >
      <View>
        {nextReleases.map((release) => (
          <ReleaseRow
            key={release.item.key}
            release={release}
            dateLabel={formatRelativeDate(release.date, today)}
          />
        ))}
      </View>
    </Section>
  );
}
