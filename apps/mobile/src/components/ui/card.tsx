import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

const getCardClassName = cva("rounded-card border border-border", {
  variants: {
    surface: { card: "bg-card", muted: "bg-muted" },
    hasPadding: { true: "p-4", false: "overflow-hidden" },
  },
});

export interface CardProps extends ViewProps {
  /** Use `muted` inside a sheet or form, whose own background is the card color. */
  surface?: "card" | "muted";
  hasPadding?: boolean;
}

export function Card({
  surface = "card",
  hasPadding = true,
  className,
  ...props
}: CardProps): ReactElement {
  return <View className={getCardClassName({ surface, hasPadding, className })} {...props} />;
}
