import { selectRecentMaterials } from "@fukuro/core/materials";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { openSessionForm } from "~/components/sessions/session-route";
import { Chip } from "~/components/ui/chip";
import { ScrollingChipGroup } from "~/components/ui/chip-group";
import { Section } from "~/components/ui/section";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";

export function RecentMaterialChips(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const recentMaterials = useSelector(selectRecentMaterials);
  if (recentMaterials.length === 0) return null;

  return (
    <Section title={t("home.recentMaterials")}>
      <ScrollingChipGroup>
        {recentMaterials.map(({ material, lastSession }) => (
          <Chip
            key={material.id}
            variant="card"
            {...MATERIAL_APPEARANCE[material.type]}
            label={material.name}
            detail={formatDuration(lastSession.minutes)}
            onPress={() =>
              openSessionForm({
                materialId: material.id,
                scheduleReviews: `${lastSession.scheduleReviews}`,
              })
            }
          />
        ))}
      </ScrollingChipGroup>
    </Section>
  );
}
