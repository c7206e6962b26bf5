import { saveSession } from "@fukuro/core/actions";
import type { StudySession } from "@fukuro/core/records";
import {
  createSessionFormSchema,
  getNewSessionFormValues,
  getSessionFormValues,
  SESSION_MINUTES_RANGE,
} from "@fukuro/core/sessions";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PastDateField } from "~/components/calendar/past-date-field";
import { SessionReviewList } from "~/components/reviews/session-review-list";
import { useStoreActions } from "~/components/shell/use-store-actions";
import { TimerOverrunCard } from "~/components/timer/timer-overrun-card";
import { FormScreen } from "~/components/ui/form-screen";
import { MinutesField } from "~/components/ui/minutes-field";
import { SwitchRow } from "~/components/ui/switch-row";
import { useInitialStoreState } from "~/hooks/use-client";
import { useToday } from "~/hooks/use-today";

import { DeleteSessionButton } from "./delete-session-button";
import { SessionMaterialField } from "./session-material-field";
import { SessionNoteField } from "./session-note-field";
import type { SessionRouteParams } from "./session-route";
import { useSaveFeedback } from "./use-save-feedback";

interface SessionFormProps {
  /** The session to edit, as it was when the form opened. */
  session?: StudySession;
  params: SessionRouteParams;
}

export function SessionForm({ session, params }: SessionFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { dispatch } = useStoreActions();
  const showSaveFeedback = useSaveFeedback();
  const defaultValues = useInitialStoreState(({ tables }) =>
    session ? getSessionFormValues(session) : getNewSessionFormValues(tables, today, params),
  );
  const form = useForm({
    resolver: zodResolver(createSessionFormSchema({ today, originalDate: session?.studyDate })),
    defaultValues,
  });
  const { control } = form;
  const isFromTimer = params.source === "timer";

  return (
    <FormScreen
      title={session ? t("sessions.edit") : t("sessions.add")}
      form={form}
      headerAction={session && <DeleteSessionButton session={session} />}
      getSavedHref={isFromTimer ? () => "/" : undefined}
      onSave={(input) => {
        const deviceStatePatch = isFromTimer ? { timer: null } : undefined;
        const outcome = dispatch(saveSession, { ...input, id: session?.id }, deviceStatePatch);
        if (outcome.isSaved) showSaveFeedback(outcome.result, { isNew: !session });
        return outcome.isSaved;
      }}
    >
      {isFromTimer && <TimerOverrunCard minutes={Number(params.minutes)} />}
      <SessionMaterialField control={control} />
      <MinutesField
        control={control}
        name="minutes"
        label={t("sessions.minutes")}
        range={SESSION_MINUTES_RANGE}
      />
      <PastDateField control={control} name="studyDate" label={t("sessions.date")} />
      <SessionNoteField control={control} hasSuggestion={!session} />
      <View className="-mx-4 -my-3">
        <Controller
          control={control}
          name="scheduleReviews"
          render={({ field }) => (
            <SwitchRow
              title={t("sessions.scheduleReviews.title")}
              subtitle={t("sessions.scheduleReviews.description")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      {session && <SessionReviewList sessionId={session.id} />}
    </FormScreen>
  );
}
