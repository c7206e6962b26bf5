import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { Sheet, useSheet } from "~/components/ui/sheet";

import { TimePicker } from "./time-picker";

interface ReminderTimeSheetProps {
  initialTime: string;
  onSave: (time: string) => void;
  onDismiss: () => void;
}

export function ReminderTimeSheet({
  initialTime,
  onSave,
  onDismiss,
}: ReminderTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onDismiss);
  const [time, setTime] = useState(initialTime);

  return (
    <Sheet
      controller={sheet}
      title={t("settings.reminderTime.title")}
      subtitle={t("settings.reminderTime.description")}
    >
      <TimePicker value={time} onChange={setTime} />
      <Button
        label={t("common.save")}
        onPress={() => {
          onSave(time);
          sheet.close();
        }}
      />
    </Sheet>
  );
}
