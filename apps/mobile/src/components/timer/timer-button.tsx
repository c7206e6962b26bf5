import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "~/components/ui/icon-button";

import { openTimer } from "./timer-route";

export function TimerButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon={Timer} label={t("timer.title")} variant="floating" onPress={openTimer} />
  );
}
