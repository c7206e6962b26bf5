import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Button } from "~/components/ui/button";
import { usePushPermission } from "~/hooks/use-push-permission";
import { useServices } from "~/hooks/use-services";

import { SettingsRow, SettingsSwitchRow } from "./settings-row";
import { usePreferences } from "./use-preferences";

/** The narrowest screen, at the default text size, that fits the button beside the text. */
const MIN_INLINE_BUTTON_WIDTH = 360;

export function PushReminderRow(): ReactElement {
  const { t } = useTranslation();
  const { data: permission } = usePushPermission();
  const [{ pushEnabled }, savePreferences] = usePreferences();
  if (permission === "denied") return <PermissionDeniedRow />;

  return (
    <SettingsSwitchRow
      icon={Bell}
      title={t("settings.push.title")}
      value={pushEnabled}
      onChange={(value) => savePreferences({ pushEnabled: value })}
    />
  );
}

function PermissionDeniedRow(): ReactElement {
  const { t } = useTranslation();
  const { push } = useServices();
  const { refetch: refetchPermission } = usePushPermission();
  const { width, fontScale } = useWindowDimensions();
  const isButtonInline = width / fontScale >= MIN_INLINE_BUTTON_WIDTH;
  const button = (
    <Button
      label={t("settings.push.openSettings")}
      variant="secondary"
      shape="pill"
      onPress={() => void push.openSettings().then(() => refetchPermission())}
    />
  );

  return (
    <SettingsRow
      icon={BellOff}
      title={t("settings.push.title")}
      subtitle={t("settings.push.denied")}
      subtitleColor="coin"
      action={isButtonInline && button}
    >
      {!isButtonInline && <View className="items-start pt-2">{button}</View>}
    </SettingsRow>
  );
}
