import { setExamTarget } from "@fukuro/core/actions";
import type { ExamTarget } from "@fukuro/core/records";
import FlagOff from "lucide-react-native/icons/flag-off";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { showToast } from "~/components/ui/toast";

/** Removes the exam target and offers Undo. Returns whether the removal was saved. */
type RemoveExamTarget = (target: ExamTarget) => boolean;

export function useRemoveExamTarget(): RemoveExamTarget {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();

  return (target) => {
    if (!dispatch(setExamTarget, null).isSaved) return false;
    showToast({
      icon: FlagOff,
      tone: "foregroundMuted",
      title: t("scores.exam.removed"),
      action: { label: t("common.undo"), onPress: () => dispatch(setExamTarget, target) },
    });
    return true;
  };
}
