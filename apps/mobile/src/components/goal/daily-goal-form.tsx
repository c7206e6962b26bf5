import { setDailyGoal } from "@fukuro/core/actions";
import { DAILY_GOAL_RANGE, dailyGoalFormSchema, selectProfile } from "@fukuro/core/settings";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { FormScreen } from "~/components/ui/form-screen";
import { MinutesField } from "~/components/ui/minutes-field";
import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";

import { GoalProjection } from "./goal-projection";

export function DailyGoalForm(): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useStoreActions();
  const { dailyGoalMinutes } = useSelector(selectProfile);
  const form = useForm({
    resolver: zodResolver(dailyGoalFormSchema),
    defaultValues: { dailyGoalMinutes: String(dailyGoalMinutes) },
  });
  const { control } = form;
  const typedGoal = dailyGoalFormSchema.safeParse(useWatch({ control })).data;

  return (
    <FormScreen
      title={t("goal.title")}
      form={form}
      onSave={(input) => dispatch(setDailyGoal, input).isSaved}
    >
      <MinutesField
        control={control}
        name="dailyGoalMinutes"
        label={t("goal.minutes")}
        range={DAILY_GOAL_RANGE}
      />
      <GoalProjection goalMinutes={typedGoal?.dailyGoalMinutes ?? null} />
      <Text variant="secondary" color="foregroundMuted">
        {t("goal.description")}
      </Text>
    </FormScreen>
  );
}
