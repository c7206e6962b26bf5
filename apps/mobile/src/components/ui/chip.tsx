import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "~/styles/tokens";

import { Icon } from "./icon";
import { ScalePressable } from "./scale-pressable";
import { Text } from "./text";

const getChipClassName = cva(
  "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border py-1",
  {
    variants: {
      appearance: {
        filled: "border-border bg-muted",
        card: "border-border bg-card",
        dashed: "border-dashed border-foregroundSubtle",
        selected: "border-foreground bg-foreground",
      },
      isCompact: { true: "px-1", false: "px-2.5 min-[340px]:px-[13px]" },
      disabled: { true: "opacity-30" },
    },
  },
);

interface ChipProps {
  label: string;
  /** A figure after the label. It stays visible when the label is truncated. */
  detail?: string;
  "aria-label"?: string;
  icon?: LucideIcon;
  /** The color of the icon. */
  tone?: Tone;
  variant?: "filled" | "card" | "dashed";
  /** Makes the chip one option of a group. Leave it out for a chip that runs an action. */
  isSelected?: boolean;
  /** Drops the side padding, for chips that share a row's width equally. */
  isCompact?: boolean;
  hasChevron?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  detail,
  icon,
  tone = "foregroundMuted",
  variant = "filled",
  isSelected,
  isCompact = false,
  hasChevron = false,
  ...props
}: ChipProps): ReactElement {
  const isOption = isSelected !== undefined;
  const unselectedColor = isOption ? "foregroundMuted" : "foreground";

  return (
    // The padding extends the 36-point pill to a 44-point touch target.
    <ScalePressable
      role={isOption ? "radio" : "button"}
      aria-checked={isSelected}
      className="py-1"
      {...props}
    >
      <View
        className={getChipClassName({
          appearance: isSelected ? "selected" : variant,
          isCompact,
          disabled: props.disabled,
        })}
      >
        {icon && <Icon icon={icon} size={16} color={isSelected ? "background" : tone} />}
        <Text
          variant="secondary"
          weight="medium"
          color={isSelected ? "background" : unselectedColor}
          numberOfLines={1}
          maxFontSizeMultiplier={isCompact ? 1.4 : 2}
          className={detail ? "max-w-44 shrink" : "max-w-56 shrink"}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="secondary" weight="medium" color="foregroundMuted">
            {detail}
          </Text>
        ) : null}
        {hasChevron && <Icon icon={ChevronDown} size={16} color="foregroundMuted" />}
      </View>
    </ScalePressable>
  );
}
