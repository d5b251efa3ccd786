import type { Step } from "@/lib/records/entry";
import type { Palette } from "@/lib/theme";

/** A written day's dot: its mood's colour, or a neutral one. */
export function dotColour(palette: Palette, mood: Step | null): string {
  return (mood && palette.moods[mood - 1]) ?? palette.muted;
}
