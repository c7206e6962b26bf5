import { selectShouldSuggestEmail } from "@fukuro/core/account";
import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useStoreActions } from "~/components/shell/use-store-actions";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { Text } from "~/components/ui/text";
import { useStoreState } from "~/hooks/use-client";

export function EmailSuggestionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { updateDeviceState } = useStoreActions();
  const shouldSuggestEmail = useStoreState(selectShouldSuggestEmail);
  if (!shouldSuggestEmail) return null;

  function dismissSuggestion(): void {
    updateDeviceState({ hasDismissedEmailSuggestion: true });
  }

  return (
    <Card className="gap-4">
      <View className="flex-row gap-3">
        <IconTile icon={ShieldCheck} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" weight="semibold">
            {t("account.suggestion.title")}
          </Text>
          <Text variant="secondary" color="foregroundMuted">
            {t("account.suggestion.message")}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-1">
        <Button
          label={t("account.notNow")}
          variant="ghost"
          shape="pill"
          onPress={dismissSuggestion}
        />
        <Button
          label={t("account.suggestion.accept")}
          variant="secondary"
          shape="pill"
          onPress={() => {
            dismissSuggestion();
            router.navigate("/register-email");
          }}
        />
      </View>
    </Card>
  );
}
