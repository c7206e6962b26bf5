import { selectMaterialsById } from "@fukuro/core/materials";
import type { StudySession } from "@fukuro/core/records";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { useSelector } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";

interface DeleteSessionSheetProps {
  session: StudySession;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DeleteSessionSheet({
  session,
  onConfirm,
  onDismiss,
}: DeleteSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel, formatDuration } = useFormatters();
  const material = useSelector(selectMaterialsById).get(session.materialId);

  return (
    <ConfirmSheet
      icon={Trash}
      title={t("sessions.delete.title")}
      message={t("sessions.delete.message")}
      confirmLabel={t("common.delete")}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    >
      {material && (
        <ListCard surface="muted">
          <ListRow
            title={material.name}
            subtitle={`${formatDayLabel(session.studyDate)} · ${formatDuration(session.minutes)}`}
          />
        </ListCard>
      )}
    </ConfirmSheet>
  );
}
