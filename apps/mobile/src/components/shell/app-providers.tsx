import { selectPreferences } from "@fukuro/core/settings";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { CelebrationProvider } from "~/components/celebration/celebration-provider";
import { PromptProvider } from "~/components/prompts/prompt-provider";
import { ToastHost } from "~/components/ui/toast";
import { useSelector, useStoreState } from "~/hooks/use-client";

import { LocaleProvider } from "./locale-provider";
import { ThemeProvider } from "./theme-provider";
import { TodayProvider } from "./today-provider";

function createQueryClient(): QueryClient {
  // Core reports a missing connection as an error, so no call waits paused for one.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: "always" }, mutations: { networkMode: "always" } },
  });
}

/** A sheet renders at `BottomSheetModalProvider`, so every context that it reads is above that. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const appearance = useStoreState((state) => state.deviceState.appearance);
  const { language } = useSelector(selectPreferences);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <TodayProvider>
            <LocaleProvider language={language}>
              <ThemeProvider appearance={appearance}>
                <BottomSheetModalProvider>
                  <PromptProvider>
                    <CelebrationProvider>{children}</CelebrationProvider>
                  </PromptProvider>
                </BottomSheetModalProvider>
                <ToastHost />
              </ThemeProvider>
            </LocaleProvider>
          </TodayProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
