import { StoredDataError } from "@fukuro/core/store";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";

import { Screen, ScreenScrollView } from "~/components/ui/screen";
import { useServices } from "~/hooks/use-services";
import { createI18n } from "~/lib/i18n";

import { RecoveryOptions } from "./recovery-options";
import { ThemeProvider } from "./theme-provider";

/** Replaces the app after a failed render. It follows the device, since the store may be the cause. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const i18n = createI18n(useServices().getDeviceDefaults().language);
  const cause = error instanceof StoredDataError ? error.code : "render_failed";

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance="system">
        <Screen>
          <ScreenScrollView bottomEdge="safeArea">
            <View className="pt-12">
              <RecoveryOptions cause={cause} onRetry={() => void retry()} />
            </View>
          </ScreenScrollView>
        </Screen>
      </ThemeProvider>
    </I18nextProvider>
  );
}
