import type { SaveSessionResult } from "@fukuro/core/actions";
import { useTranslation } from "react-i18next";

import { useCelebrateSave } from "~/components/celebration/celebration-provider";
import { showToast } from "~/components/ui/toast";
import { useFormatters } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";

import { openSessionForm } from "./session-route";

type ShowSaveFeedback = (result: SaveSessionResult, options: { isNew: boolean }) => void;

/** Confirms a saved session: with the celebration sheet for a milestone, and a toast otherwise. */
export function useSaveFeedback(): ShowSaveFeedback {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormatters();
  const today = useToday();
  const celebrateSave = useCelebrateSave();

  function getMessage({
    coinsEarned,
    isCoinCapApplied,
    nextReviewDate,
  }: SaveSessionResult): string {
    const parts = [
      coinsEarned > 0 && t("common.coinsEarned", { coins: coinsEarned }),
      isCoinCapApplied && t("sessions.saved.coinCap"),
      nextReviewDate && t("sessions.saved.nextReview", { date: formatDayLabel(nextReviewDate) }),
    ];
    return parts.filter(Boolean).join(" · ");
  }

  return (result, { isNew }) => {
    if (celebrateSave(result)) return;

    const { id, studyDate } = result.session;
    const addAnotherAction = {
      label: t("sessions.saved.addAnother"),
      onPress: () => openSessionForm({ studyDate }),
    };
    showToast({
      title: t("sessions.saved.title", { material: result.material.name }),
      message: getMessage(result),
      action: isNew && studyDate < today ? addAnotherAction : undefined,
      onPress: () => openSessionForm({ id }),
    });
  };
}
