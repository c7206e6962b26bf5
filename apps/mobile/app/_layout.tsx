import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { AppProviders } from "~/components/shell/app-providers";
import { ClientProvider } from "~/components/shell/client-provider";

export { RecoveryScreen as ErrorBoundary } from "~/components/shell/recovery-screen";

// A screen that a link opens has the tabs under it to go back to.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  return (
    <ClientProvider>
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(modals)" options={{ presentation: "modal" }} />
        </Stack>
      </AppProviders>
    </ClientProvider>
  );
}
