import { selectMaterialSummaries } from "@fukuro/core/materials";
import Archive from "lucide-react-native/icons/archive";
import Library from "lucide-react-native/icons/library";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { EmptyState } from "~/components/ui/empty-state";
import { ListCard } from "~/components/ui/list-card";
import { useSelector } from "~/hooks/use-client";

import { MaterialRow } from "./material-row";

interface MaterialListProps {
  /** Lists the archived materials instead of the active ones. */
  isArchived: boolean;
  onAdd: () => void;
}

export function MaterialList({ isArchived, onAdd }: MaterialListProps): ReactElement {
  const { t } = useTranslation();
  const allSummaries = useSelector(selectMaterialSummaries);
  const summaries = allSummaries.filter(({ material }) => material.archived === isArchived);

  if (summaries.length > 0) {
    return (
      <ListCard>
        {summaries.map((summary) => (
          <MaterialRow key={summary.material.id} summary={summary} />
        ))}
      </ListCard>
    );
  }

  if (isArchived) {
    return (
      <EmptyState
        icon={Archive}
        tone="foregroundMuted"
        title={t("materials.empty.archived.title")}
        message={t("materials.empty.archived.message")}
      />
    );
  }

  const messageKey = allSummaries.length === 0 ? "first" : "active";
  return (
    <EmptyState
      icon={Library}
      title={t(`materials.empty.${messageKey}.title`)}
      message={t(`materials.empty.${messageKey}.message`)}
    >
      <Button label={t("materials.new")} icon={Plus} shape="pill" onPress={onAdd} />
    </EmptyState>
  );
}
