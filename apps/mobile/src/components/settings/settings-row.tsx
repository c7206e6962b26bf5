import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps, ReactElement } from "react";

import { Icon } from "~/components/ui/icon";
import { ListRow, type ListRowProps } from "~/components/ui/list-row";
import { SwitchRow } from "~/components/ui/switch-row";
import { Text } from "~/components/ui/text";
import { useHasLargeText } from "~/hooks/use-has-large-text";
import type { Tone } from "~/styles/tokens";

interface SettingsRowProps extends Omit<ListRowProps, "leading" | "trailing"> {
  icon: LucideIcon;
  /** The color of the icon. */
  tone?: Tone;
  /** The setting's current value. */
  value?: string;
}

export function SettingsRow({
  icon,
  tone = "foregroundMuted",
  value,
  ...rowProps
}: SettingsRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      titleWeight="medium"
      leading={<Icon icon={icon} color={tone} />}
      trailing={
        value !== undefined && (
          <Text
            variant="secondary"
            color="foregroundMuted"
            className={hasLargeText ? undefined : "-mr-2 max-w-[35%] text-right"}
          >
            {value}
          </Text>
        )
      }
      hasChevron={Boolean(rowProps.onPress)}
      {...rowProps}
    />
  );
}

export function SettingsSwitchRow({
  icon,
  ...rowProps
}: ComponentProps<typeof SwitchRow> & { icon: LucideIcon }): ReactElement {
  return (
    <SwitchRow
      titleWeight="medium"
      leading={<Icon icon={icon} color="foregroundMuted" />}
      {...rowProps}
    />
  );
}
