import { selectProfile } from "@fukuro/core/settings";
import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import Languages from "lucide-react-native/icons/languages";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Target from "lucide-react-native/icons/target";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { Icon } from "~/components/ui/icon";
import { ListCard } from "~/components/ui/list-card";
import { Section } from "~/components/ui/section";
import { useSelector, useStoreState } from "~/hooks/use-client";
import { useFormatters } from "~/hooks/use-formatters";
import { useTimeZones } from "~/hooks/use-time-zones";

import { OptionRow } from "./option-row";
import { SettingsRow } from "./settings-row";
import { getTimeZoneName } from "./time-zone-name";
import { TimeZoneInfoSheet, TimeZoneSwitchSheet } from "./time-zone-sheets";
import { usePreferences } from "./use-preferences";

// Each name is in its own language, so that it can be found from the other one.
const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "ja", label: "日本語" },
] as const;

const APPEARANCES = [
  { value: "system", icon: Smartphone },
  { value: "light", icon: Sun },
  { value: "dark", icon: Moon },
] as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { updateDeviceState } = useStoreActions();
  const { dailyGoalMinutes } = useSelector(selectProfile);
  const [{ language }, savePreferences] = usePreferences();
  const appearance = useStoreState((state) => state.deviceState.appearance);

  return (
    <Section title={t("settings.sections.preferences")}>
      <ListCard>
        <SettingsRow
          icon={Target}
          title={t("settings.dailyGoal")}
          value={formatDuration(dailyGoalMinutes)}
          onPress={() => router.navigate("/daily-goal")}
        />
        <TimeZoneRow />
        <OptionRow
          icon={Languages}
          title={t("settings.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => savePreferences({ language: value })}
        />
        <OptionRow
          icon={SunMoon}
          title={t("settings.appearance.title")}
          options={APPEARANCES.map(({ value, icon }) => ({
            value,
            label: t(`settings.appearance.${value}`),
            leading: <Icon icon={icon} color="foregroundMuted" />,
          }))}
          value={appearance}
          onChange={(value) => updateDeviceState({ appearance: value })}
        />
      </ListCard>
    </Section>
  );
}

function TimeZoneRow(): ReactElement {
  const { t } = useTranslation();
  const timeZones = useTimeZones();
  const { accountTimeZone, deviceTimeZone, isMismatched } = timeZones;
  const deviceZoneName = getTimeZoneName(t, deviceTimeZone);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const TimeZoneSheet = isMismatched ? TimeZoneSwitchSheet : TimeZoneInfoSheet;

  return (
    <>
      <SettingsRow
        icon={Globe}
        title={t("settings.timeZone.title")}
        subtitle={
          isMismatched
            ? t("settings.timeZone.mismatch", { zone: deviceZoneName })
            : t("settings.timeZone.detected")
        }
        subtitleColor={isMismatched ? "coin" : undefined}
        value={isMismatched ? getTimeZoneName(t, accountTimeZone) : deviceZoneName}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeZoneSheet timeZones={timeZones} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
