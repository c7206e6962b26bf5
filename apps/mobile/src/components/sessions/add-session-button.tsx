import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";

import { openSessionForm } from "./session-route";

export function AddSessionButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t("sessions.add")}
      icon={Plus}
      shape="floating"
      onPress={() => openSessionForm()}
    />
  );
}
