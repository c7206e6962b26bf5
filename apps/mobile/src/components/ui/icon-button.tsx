import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon } from "./icon";
import { ScalePressable } from "./scale-pressable";

const getIconButtonClassName = cva("items-center justify-center rounded-full", {
  variants: {
    variant: {
      filled: "size-11 border border-border bg-muted",
      ghost: "size-11",
      floating: "size-[52px] border border-borderStrong bg-raised shadow-lg",
    },
    disabled: { true: "opacity-30" },
  },
});

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: "filled" | "ghost" | "floating";
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = "filled",
  disabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <ScalePressable
      aria-label={label}
      className={getIconButtonClassName({ variant, disabled })}
      disabled={disabled}
      onPress={onPress}
    >
      <Icon icon={icon} size={variant === "floating" ? 22 : 20} />
    </ScalePressable>
  );
}
