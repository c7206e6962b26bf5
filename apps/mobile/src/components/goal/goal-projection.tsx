import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Field } from "~/components/ui/field";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";

const PERIODS = [
  { name: "week", dayCount: 7 },
  { name: "month", dayCount: 30 },
  { name: "year", dayCount: 365 },
] as const;

/** What the goal adds up to. `goalMinutes` is null while the typed goal is invalid. */
export function GoalProjection({ goalMinutes }: { goalMinutes: number | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  return (
    <Field label={t("goal.projection.title")}>
      <ListCard surface="muted">
        {PERIODS.map(({ name, dayCount }) => (
          <ListRow
            key={name}
            title={t(`goal.projection.${name}`)}
            titleWeight="medium"
            trailing={
              <Text weight="semibold" color={goalMinutes ? "accent" : "foregroundSubtle"}>
                {goalMinutes ? formatDuration(goalMinutes * dayCount) : "–"}
              </Text>
            }
          />
        ))}
      </ListCard>
    </Field>
  );
}
