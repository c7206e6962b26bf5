import type { MaterialSummary } from "@fukuro/core/materials";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotBackedUpMark } from "~/components/shell/not-backed-up-mark";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { useFormatters } from "~/hooks/use-formatters";

import { MATERIAL_APPEARANCE } from "./material-appearance";
import { openMaterialForm } from "./material-route";

export function MaterialRow({ summary }: { summary: MaterialSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { material, sessionCount, totalMinutes } = summary;
  const totals = t("materials.totals", {
    count: sessionCount,
    sessionCount: formatNumber(sessionCount),
    duration: formatDuration(totalMinutes),
  });

  return (
    <ListRow
      title={material.name}
      subtitle={sessionCount > 0 ? totals : t("materials.noSessions")}
      numberOfLines={2}
      leading={<IconTile {...MATERIAL_APPEARANCE[material.type]} />}
      hasChevron
      onPress={() => openMaterialForm({ id: material.id })}
    >
      <NotBackedUpMark entity="material" id={material.id} />
    </ListRow>
  );
}
