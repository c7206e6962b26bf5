import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { useSyncStatus } from "~/hooks/use-client";

/** Goes between a screen's header and its scrolling content. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useSyncStatus((status) => status.isOffline);
  if (!isOffline) return null;

  return (
    <View
      aria-live="polite"
      className="mx-gutter mb-3 flex-row items-center justify-center gap-1.5 rounded-field bg-coinFill/15 px-3 py-2"
    >
      <Icon icon={CloudOff} size={16} color="coin" />
      <Text variant="caption" weight="semibold" color="coin" className="shrink">
        {message ?? t("shell.offline")}
      </Text>
    </View>
  );
}
