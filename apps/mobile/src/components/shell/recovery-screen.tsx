import { StoredDataError } from "@fukuro/core/store";
import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { EmptyState } from "~/components/ui/empty-state";
import { Screen, ScreenScrollView } from "~/components/ui/screen";
import { useServices } from "~/hooks/use-services";
import { createI18n } from "~/lib/i18n";

import { ThemeProvider } from "./theme-provider";

/** Replaces the app after a failed render. It follows the device, since the store may be the cause. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = createI18n(useServices().getDeviceDefaults().language);
  const cause = error instanceof StoredDataError ? error.code : "render_failed";

  return (
    <ThemeProvider appearance="system">
      <Screen>
        <ScreenScrollView bottomEdge="safeArea">
          <View className="pt-28">
            <EmptyState
              icon={TriangleAlert}
              tone="coin"
              title={t(`shell.recovery.${cause}.title`)}
              message={t(`shell.recovery.${cause}.message`)}
            >
              <Button label={t("common.tryAgain")} shape="pill" onPress={() => void retry()} />
            </EmptyState>
          </View>
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
