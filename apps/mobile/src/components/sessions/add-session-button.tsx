import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";

import { openSessionForm } from "./session-route";

/** `materialId` preselects a material in place of the last studied one. */
export function AddSessionButton({ materialId }: { materialId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t("sessions.add")}
      icon={Plus}
      shape="floating"
      onPress={() => openSessionForm({ materialId })}
    />
  );
}
