import { selectPreferences } from "@fukuro/core/settings";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { CelebrationProvider } from "~/components/celebration/celebration-provider";
import { PromptProvider } from "~/components/prompts/prompt-provider";
import { SheetProvider } from "~/components/ui/sheet-provider";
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

/** A sheet renders at `SheetProvider`, so every context that it reads is above that. */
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
                <SheetProvider>
                  <PromptProvider>
                    <CelebrationProvider>{children}</CelebrationProvider>
                  </PromptProvider>
                </SheetProvider>
                <ToastHost />
              </ThemeProvider>
            </LocaleProvider>
          </TodayProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
