import Clock from "lucide-react-native/icons/clock";
import Mail from "lucide-react-native/icons/mail";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "~/components/ui/list-card";
import { Section } from "~/components/ui/section";
import { useStoreState } from "~/hooks/use-client";

import { PushReminderRow } from "./push-reminder-row";
import { ReminderTimeSheet } from "./reminder-time-sheet";
import { SettingsRow, SettingsSwitchRow } from "./settings-row";
import { usePreferences } from "./use-preferences";

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.sections.reminders")}>
      <ListCard>
        <ReminderTimeRow />
        <PushReminderRow />
        <EmailReminderRow />
      </ListCard>
    </Section>
  );
}

function ReminderTimeRow(): ReactElement {
  const { t } = useTranslation();
  const [{ reminderTime }, savePreferences] = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={Clock}
        title={t("settings.reminderTime.title")}
        value={reminderTime}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReminderTimeSheet
          initialTime={reminderTime}
          onSave={(time) => savePreferences({ reminderTime: time })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function EmailReminderRow(): ReactElement {
  const { t } = useTranslation();
  const hasEmail = useStoreState((state) => state.account.email !== null);
  const [{ emailEnabled }, savePreferences] = usePreferences();

  return (
    <SettingsSwitchRow
      icon={Mail}
      title={t("settings.email.title")}
      subtitle={hasEmail ? undefined : t("settings.email.unverified")}
      value={hasEmail && emailEnabled}
      disabled={!hasEmail}
      onChange={(value) => savePreferences({ emailEnabled: value })}
    />
  );
}
