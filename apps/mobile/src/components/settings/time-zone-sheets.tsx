import { getLocalDate, getLocalTime } from "@fukuro/core/dates";
import Globe from "lucide-react-native/icons/globe";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { InfoSheet } from "~/components/ui/message-sheet";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useServices } from "~/hooks/use-services";
import type { TimeZones } from "~/hooks/use-time-zones";

import { getTimeZoneName } from "./time-zone-name";
import { usePreferences } from "./use-preferences";

interface TimeZoneSheetProps {
  timeZones: TimeZones;
  onDismiss: () => void;
}

export function TimeZoneSwitchSheet({
  timeZones: { accountTimeZone, deviceTimeZone },
  onDismiss,
}: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const [, savePreferences] = usePreferences();

  return (
    <ConfirmSheet
      icon={Globe}
      tone="accent"
      title={t("settings.timeZone.switch.title", { zone: getTimeZoneName(t, deviceTimeZone) })}
      message={t("settings.timeZone.switch.message")}
      confirmLabel={t("settings.timeZone.switch.confirm")}
      cancelLabel={t("settings.timeZone.switch.keep", {
        zone: getTimeZoneName(t, accountTimeZone),
      })}
      onConfirm={() => savePreferences({ timeZone: deviceTimeZone })}
      onDismiss={onDismiss}
    >
      <ListCard surface="muted">
        <ClockRow timeZone={deviceTimeZone} subtitle={t("settings.timeZone.device")} />
        <ClockRow timeZone={accountTimeZone} subtitle={t("settings.timeZone.account")} />
      </ListCard>
    </ConfirmSheet>
  );
}

export function TimeZoneInfoSheet({ timeZones, onDismiss }: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InfoSheet
      icon={Globe}
      title={t("settings.timeZone.title")}
      message={t("settings.timeZone.description")}
      onDismiss={onDismiss}
    >
      <ListCard surface="muted">
        <ClockRow timeZone={timeZones.deviceTimeZone} subtitle={t("settings.timeZone.device")} />
      </ListCard>
    </InfoSheet>
  );
}

function ClockRow({ timeZone, subtitle }: { timeZone: string; subtitle: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const now = useServices().clock.now();

  return (
    <ListRow
      title={getTimeZoneName(t, timeZone)}
      subtitle={subtitle}
      trailing={
        <View className="items-end">
          <Text weight="semibold" isTabular>
            {getLocalTime(now, timeZone)}
          </Text>
          <Text variant="secondary" color="foregroundMuted">
            {formatMonthDay(getLocalDate(now, timeZone))}
          </Text>
        </View>
      }
    />
  );
}
