import { Children, type ReactNode } from "react";
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";

import { fontStyle, SYSTEM_BOLD, type Weight } from "@/lib/device/fonts";
import { useTheme } from "@/lib/live/theme";

// `growth` is the share of the text-size setting that a variant takes: titles start out large.
const VARIANTS = {
  numeral: { size: 60, leading: 1.1, weight: "800", growth: 0.1 },
  title: { size: 32, leading: 1.2, weight: "800", growth: 0.3 },
  headline: { size: 25, leading: 1.28, weight: "800", growth: 0.5 },
  heading: { size: 20, leading: 1.3, weight: "800", growth: 0.6 },
  lede: { size: 20, leading: 1.55, weight: "400", growth: 0.9 },
  prose: { size: 17, leading: 1.55, weight: "400", growth: 1 },
  body: { size: 16, leading: 1.4, weight: "400", growth: 1 },
  strong: { size: 16, leading: 1.3, weight: "600", growth: 1 },
  label: { size: 14, leading: 1.35, weight: "600", growth: 1 },
  caption: { size: 13, leading: 1.4, weight: "400", growth: 1 },
} satisfies Record<string, { size: number; leading: number; weight: Weight; growth: number }>;

const JAPANESE = /[\u3040-\u30ff\u3400-\u9fff\uff66-\uff9f]/;

export type Variant = keyof typeof VARIANTS;
export type Tone = "ink" | "muted" | "accent" | "accentInk" | "onAccent" | "danger" | "page";

type Props = TextProps & { variant?: Variant; tone?: Tone };

/** All text goes through here, so the font, size and theme reach all of it. */
export function Text({ variant = "body", tone = "ink", style, ...props }: Props) {
  return <NativeText {...props} style={[useTextStyle(variant, tone, props.children), style]} />;
}

export function useTextStyle(variant: Variant, tone: Tone = "ink", text?: ReactNode): TextStyle {
  const { palette, font, textScale } = useTheme();
  const { size, leading, weight, growth } = VARIANTS[variant];
  const fontSize = size * (1 + (textScale - 1) * growth);
  // The bundled fonts have no Japanese, and its fallback is not told that their face is a bold one.
  const losesBold = font !== "system" && weight !== "400" && hasJapanese(text);
  return {
    ...(losesBold ? SYSTEM_BOLD : fontStyle(font, weight)),
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    letterSpacing: weight === "800" ? -0.4 : 0,
    color: palette[tone],
  };
}

function hasJapanese(text: ReactNode): boolean {
  return Children.toArray(text).some((part) => typeof part === "string" && JAPANESE.test(part));
}
