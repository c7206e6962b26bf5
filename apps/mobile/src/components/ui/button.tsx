import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

import { Icon } from "./icon";
import { ScalePressable, type ScalePressableProps } from "./scale-pressable";
import { Text } from "./text";

const getButtonClassName = cva("flex-row items-center justify-center py-2", {
  variants: {
    variant: {
      primary: "bg-foreground",
      secondary: "border border-borderStrong bg-muted",
      danger: "bg-danger",
      ghost: "",
      link: "",
      dangerLink: "",
      disabled: "bg-border",
    },
    shape: {
      block: "min-h-[52px] gap-2 rounded-button px-5",
      pill: "min-h-11 gap-1.5 rounded-full px-4",
      floating: "min-h-[52px] gap-2 rounded-full px-6 shadow-lg",
    },
  },
});

const CONTENT_COLORS = {
  primary: "background",
  secondary: "foreground",
  danger: "background",
  ghost: "foregroundMuted",
  link: "accent",
  dangerLink: "danger",
  disabled: "foregroundSubtle",
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<ScalePressableProps, "children" | "className"> {
  label: string;
  icon?: LucideIcon;
  variant?: Exclude<keyof typeof CONTENT_COLORS, "disabled">;
  shape?: "block" | "pill" | "floating";
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

export function Button({
  label,
  icon,
  variant: enabledVariant = "primary",
  shape = "block",
  isPending = false,
  disabled,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const variant = disabled ? "disabled" : enabledVariant;
  const color = CONTENT_COLORS[variant];
  const isPill = shape === "pill";

  return (
    <ScalePressable
      className={getButtonClassName({ variant, shape })}
      disabled={disabled || isPending}
      aria-busy={isPending}
      {...props}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isPending && <Icon icon={icon} size={isPill ? 16 : 20} color={color} />}
      <Text
        variant={isPill ? "secondary" : "body"}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </ScalePressable>
  );
}
