import { deleteScore } from "@fukuro/core/actions";
import type { ScoreRecord } from "@fukuro/core/records";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { useFinishForm } from "~/components/ui/form-screen";
import { IconButton } from "~/components/ui/icon-button";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { useFormatters } from "~/hooks/use-formatters";

import { getScoresHref } from "./score-routes";
import { useScoreFormatters } from "./use-score-formatters";

export function DeleteScoreButton({ record }: { record: ScoreRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { formatResult } = useScoreFormatters();
  const { dispatch } = useStoreActions();
  const finishForm = useFinishForm();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("scores.delete.label")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={Trash}
          title={t("scores.delete.title")}
          message={t("scores.delete.message")}
          confirmLabel={t("common.delete")}
          onConfirm={() =>
            finishForm(() => dispatch(deleteScore, record).isSaved, getScoresHref(record))
          }
          onDismiss={() => setIsConfirming(false)}
        >
          <ListCard surface="muted">
            <ListRow title={formatResult(record)} subtitle={formatFullDate(record.takenOn)} />
          </ListCard>
        </ConfirmSheet>
      )}
    </>
  );
}
