import { getYearMonth } from "@fukuro/core/dates";
import type { TrendBucket, TrendUnit } from "@fukuro/core/progress";

import { useFormatters } from "~/hooks/use-formatters";

interface BucketLabels {
  /** The short label under a bar. */
  formatAxisLabel: (bucket: TrendBucket) => string;
  /** The full name of the day, week or month. */
  formatPeriod: (bucket: TrendBucket) => string;
}

export function useBucketLabels(unit: TrendUnit): BucketLabels {
  const formatters = useFormatters();

  switch (unit) {
    case "day":
      return {
        formatAxisLabel: ({ startDate }) => formatters.formatShortWeekday(startDate),
        formatPeriod: ({ startDate }) => formatters.formatDayLabel(startDate),
      };
    case "week":
      return {
        formatAxisLabel: ({ startDate }) => formatters.formatMonthDay(startDate),
        formatPeriod: formatters.formatDateRange,
      };
    case "month":
      return {
        formatAxisLabel: ({ startDate }) => formatters.formatMonth(getYearMonth(startDate)),
        formatPeriod: ({ startDate }) => formatters.formatYearMonth(getYearMonth(startDate)),
      };
  }
}
