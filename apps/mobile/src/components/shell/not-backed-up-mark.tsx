import type { RecordKey } from "@fukuro/core/records";
import { selectIsNotBackedUp } from "@fukuro/core/store";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { useStoreState } from "~/hooks/use-client";

/** Goes under a row's subtitle. It shows only for a record that the server rejected. */
export function NotBackedUpMark({ entity, id }: RecordKey): ReactElement | null {
  const { t } = useTranslation();
  const isNotBackedUp = useStoreState((state) => selectIsNotBackedUp(state, { entity, id }));
  if (!isNotBackedUp) return null;

  return (
    <View className="flex-row items-center gap-1 pt-1">
      <Icon icon={CloudOff} size={14} color="coin" />
      <Text variant="caption" weight="semibold" color="coin" className="shrink">
        {t("common.notBackedUp")}
      </Text>
    </View>
  );
}
