import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useColors } from "~/hooks/use-colors";
import type { ColorToken } from "~/styles/tokens";

const getTextClassName = cva("font-sans", {
  variants: {
    variant: {
      display: "text-display",
      hero: "text-hero tracking-[-0.5px]",
      title: "text-title tracking-[-0.5px]",
      figure: "text-figure tracking-[-0.5px]",
      heading: "text-heading tracking-[-0.3px]",
      // Nested in a figure. It has no line height, which on a phone would replace the figure's.
      unit: "text-[20px] tracking-[0px]",
      body: "text-body",
      secondary: "text-secondary",
      caption: "text-caption",
      label: "text-caption uppercase tracking-[0.7px]",
    },
    weight: {
      regular: "font-normal",
      medium: "font-medium",
      semibold: "font-semibold",
      bold: "font-bold",
    },
  },
});

type TextVariant = NonNullable<VariantProps<typeof getTextClassName>["variant"]>;
type TextWeight = NonNullable<VariantProps<typeof getTextClassName>["weight"]>;

// Large variants grow less with the system's text size, as the platforms' own titles do.
const VARIANT_DEFAULTS: Record<TextVariant, { weight: TextWeight; maxScale: number }> = {
  display: { weight: "bold", maxScale: 1 },
  hero: { weight: "bold", maxScale: 1.2 },
  title: { weight: "bold", maxScale: 1.4 },
  figure: { weight: "bold", maxScale: 1.5 },
  heading: { weight: "semibold", maxScale: 1.6 },
  unit: { weight: "semibold", maxScale: 1.2 },
  body: { weight: "regular", maxScale: 2 },
  secondary: { weight: "regular", maxScale: 2 },
  caption: { weight: "medium", maxScale: 2 },
  label: { weight: "semibold", maxScale: 2 },
};

interface TextProps extends Omit<NativeTextProps, "style"> {
  variant?: TextVariant;
  weight?: TextWeight;
  color?: ColorToken;
  /** Gives every digit the same width, for figures that change or stand in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  weight = VARIANT_DEFAULTS[variant].weight,
  color = "foreground",
  isTabular = false,
  className,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      className={getTextClassName({ variant, weight, className })}
      style={{ color: colors[color], fontVariant: isTabular ? ["tabular-nums"] : undefined }}
      maxFontSizeMultiplier={VARIANT_DEFAULTS[variant].maxScale}
      // Keeps a last line from holding a single word or Japanese character.
      lineBreakStrategyIOS="standard"
      {...props}
    />
  );
}
