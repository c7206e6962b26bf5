import { deleteScore } from "@fukuro/core/actions";
import type { ScoreRecord } from "@fukuro/core/records";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { FormDeleteButton } from "~/components/ui/form-delete-button";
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

  return (
    <FormDeleteButton
      label={t("scores.delete.label")}
      onDelete={() => dispatch(deleteScore, record).isSaved}
      deletedHref={getScoresHref(record)}
      renderConfirmSheet={(sheetProps) => (
        <ConfirmSheet
          icon={Trash}
          title={t("scores.delete.title")}
          message={t("scores.delete.message")}
          confirmLabel={t("common.delete")}
          {...sheetProps}
        >
          <ListCard surface="muted">
            <ListRow title={formatResult(record)} subtitle={formatFullDate(record.takenOn)} />
          </ListCard>
        </ConfirmSheet>
      )}
    />
  );
}
