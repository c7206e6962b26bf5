import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "~/components/ui/text";

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="foregroundSubtle" className="pt-2 text-center">
      {t("settings.version", { version: Constants.expoConfig?.version })}
    </Text>
  );
}
