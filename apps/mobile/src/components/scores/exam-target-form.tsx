import { setExamTarget } from "@fukuro/core/actions";
import type { ExamTarget } from "@fukuro/core/records";
import {
  createExamTargetFormSchema,
  getExamTargetFormValues,
  selectExamCountdown,
  selectSeriesOrLatest,
} from "@fukuro/core/scores";
import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { FormScreen, useFinishForm } from "~/components/ui/form-screen";
import { IconButton } from "~/components/ui/icon-button";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";
import { useToday } from "~/hooks/use-today";

import { ExamDateField } from "./exam-date-field";
import type { TestRouteParams } from "./score-routes";
import { TestScoreFields } from "./test-score-fields";
import { useRemoveExamTarget } from "./use-remove-exam-target";

export function ExamTargetForm({ testKey }: TestRouteParams): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { dispatch } = useStoreActions();
  const target = useSelector(selectExamCountdown, today)?.target;
  const series = useSelector(selectSeriesOrLatest, testKey);
  const form = useForm({
    resolver: zodResolver(createExamTargetFormSchema({ today, originalDate: target?.examDate })),
    defaultValues: getExamTargetFormValues(target ?? series?.test ?? {}),
  });

  return (
    <FormScreen
      title={t("scores.exam.title")}
      form={form}
      headerAction={target && <RemoveExamTargetButton target={target} />}
      onSave={(input) => dispatch(setExamTarget, input).isSaved}
    >
      <FormProvider {...form}>
        <ExamDateField />
        <TestScoreFields scoreField="targetScore" scoreLabel={t("scores.exam.targetScore")} />
      </FormProvider>
      <Text variant="secondary" color="foregroundMuted">
        {t("scores.exam.description")}
      </Text>
    </FormScreen>
  );
}

function RemoveExamTargetButton({ target }: { target: ExamTarget }): ReactElement {
  const { t } = useTranslation();
  const finishForm = useFinishForm();
  const removeExamTarget = useRemoveExamTarget();

  return (
    <IconButton
      icon={Trash}
      label={t("scores.exam.remove")}
      onPress={() => finishForm(() => removeExamTarget(target))}
    />
  );
}
