import type { LucideIcon } from "lucide-react-native";

import { useLook } from "@/lib/live/look";

import type { Tone } from "./text";

/** Import each icon by its own path, such as `lucide-react-native/icons/bell`. */
export type Glyph = LucideIcon;

type Props = { icon: Glyph; tone?: Tone; size?: number };

export function Icon({ icon: Drawing, tone = "ink", size = 20 }: Props) {
  const { palette } = useLook();
  return <Drawing aria-hidden color={palette[tone]} size={size} style={{ flexShrink: 0 }} />;
}
