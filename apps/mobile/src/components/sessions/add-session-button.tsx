import Plus from "lucide-react-native/icons/plus";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";

import { openSessionForm } from "./session-route";

interface AddSessionButtonProps extends Pick<ComponentProps<typeof Button>, "shape"> {
  /** Preselects a material in place of the last studied one. */
  materialId?: string;
}

export function AddSessionButton({
  materialId,
  shape = "floating",
}: AddSessionButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t("sessions.add")}
      icon={Plus}
      shape={shape}
      onPress={() => openSessionForm({ materialId })}
    />
  );
}
