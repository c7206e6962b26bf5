import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";

interface ShowAllButtonProps {
  rowCount: number;
  onPress: () => void;
}

/** Ends a collapsed list, and expands it to all `rowCount` rows. */
export function ShowAllButton({ rowCount, onPress }: ShowAllButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t("common.showAll", { rowCount })}
      icon={ChevronDown}
      variant="ghost"
      shape="pill"
      onPress={onPress}
    />
  );
}
