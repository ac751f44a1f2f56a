import type { ReactNode } from "react";

import { Section } from "@/components/ui/section";
import type { Statistics } from "@/core/history/statistics";
import { formatMonth, formatMonthInitial } from "@/lib/format-date";
import { formatCount } from "@/lib/format-text";

import { ColumnChart } from "./column-chart";
import { Footnote } from "./footnote";

interface MonthsSectionProps {
  statistics: Statistics;
  title: string;
}

export function MonthsSection({ statistics, title }: MonthsSectionProps): ReactNode {
  const columns = statistics.months.map(({ month, hours }) => ({
    label: formatMonthInitial(month),
    value: hours,
    accessibilityLabel: `${formatMonth(month)}, ${formatCount(hours, "hour")}`,
  }));
  return (
    <Section icon="calendar_month" title={title}>
      <ColumnChart columns={columns} />
      {statistics.undatedCount > 0 && (
        <Footnote>
          Leaves out{" "}
          {formatCount(statistics.undatedCount, "movie or episode", "movies or episodes")} without a
          watch date.
        </Footnote>
      )}
    </Section>
  );
}
