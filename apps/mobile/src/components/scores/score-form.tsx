import { saveScore } from "@fukuro/core/actions";
import type { ScoreRecord } from "@fukuro/core/records";
import {
  createScoreFormSchema,
  getNewScoreFormValues,
  getScoreFormValues,
  MAX_SCORE_NOTE_LENGTH,
} from "@fukuro/core/scores";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PastDateField } from "~/components/calendar/past-date-field";
import { useStoreActions } from "~/components/shell/use-store-actions";
import { FormScreen } from "~/components/ui/form-screen";
import { TextField } from "~/components/ui/text-field";
import { showToast } from "~/components/ui/toast";
import { useInitialStoreState } from "~/hooks/use-client";
import { useToday } from "~/hooks/use-today";

import { DeleteScoreButton } from "./delete-score-button";
import { getScoresHref, type TestRouteParams } from "./score-routes";
import { TestScoreFields } from "./test-score-fields";
import { useScoreFormatters } from "./use-score-formatters";

interface ScoreFormProps extends TestRouteParams {
  /** The score to edit, as it was when the form opened. */
  record?: ScoreRecord;
}

export function ScoreForm({ record, testKey }: ScoreFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatResult } = useScoreFormatters();
  const today = useToday();
  const { dispatch } = useStoreActions();
  const defaultValues = useInitialStoreState(({ tables }) =>
    record ? getScoreFormValues(record) : getNewScoreFormValues(tables, today, testKey),
  );
  const form = useForm({
    resolver: zodResolver(createScoreFormSchema({ today, originalDate: record?.takenOn })),
    defaultValues,
  });
  const { control } = form;

  return (
    <FormScreen
      title={record ? t("scores.edit") : t("scores.add")}
      form={form}
      headerAction={record && <DeleteScoreButton record={record} />}
      onSave={(input) => {
        const { isSaved } = dispatch(saveScore, { ...input, id: record?.id });
        if (isSaved) showToast({ title: t("scores.saved", { result: formatResult(input) }) });
        return isSaved;
      }}
      getSavedHref={getScoresHref}
    >
      <FormProvider {...form}>
        <TestScoreFields scoreField="score" scoreLabel={t("scores.form.score")} />
      </FormProvider>
      <PastDateField control={control} name="takenOn" label={t("scores.form.takenOn")} />
      <TextField
        control={control}
        name="note"
        label={t("scores.form.note")}
        placeholder={t("scores.form.notePlaceholder")}
        maxCharacterCount={MAX_SCORE_NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
