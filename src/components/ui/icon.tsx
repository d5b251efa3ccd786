import type { LucideIcon } from "lucide-react-native";

import { useTheme } from "@/lib/live/theme";

import type { Tone } from "./text";

/** Import each icon by its own path, such as `lucide-react-native/icons/bell`. */
export type Glyph = LucideIcon;

type Props = { icon: Glyph; tone?: Tone; size?: number };

export function Icon({ icon: Drawing, tone = "ink", size = 20 }: Props) {
  const { palette } = useTheme();
  return <Drawing aria-hidden color={palette[tone]} size={size} style={{ flexShrink: 0 }} />;
}
