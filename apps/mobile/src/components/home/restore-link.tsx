import { selectStudyTotals } from "@fukuro/core/sessions";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Text } from "~/components/ui/text";
import { useSelector } from "~/hooks/use-client";

export function RestoreLink(): ReactElement | null {
  const { t } = useTranslation();
  const { sessionCount } = useSelector(selectStudyTotals);
  if (sessionCount > 0) return null;

  return (
    <Pressable
      role="link"
      className="min-h-11 flex-row flex-wrap content-center justify-center gap-x-1.5 active:opacity-60"
      onPress={() => router.navigate("/restore")}
    >
      <Text variant="secondary" color="foregroundMuted">
        {t("home.restore.question")}
      </Text>
      <Text variant="secondary" weight="semibold" color="accent">
        {t("home.restore.link")}
      </Text>
    </Pressable>
  );
}
