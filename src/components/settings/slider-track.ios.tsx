import { Host, Slider } from "@expo/ui/swift-ui";
import { tint } from "@expo/ui/swift-ui/modifiers";

import { useTheme } from "@/lib/live/theme";

import { TRACK_SIZE, type TrackProps } from "./slider-props";

export function SliderTrack({ value, range: { min, max }, onChange, onHold }: TrackProps) {
  const { palette } = useTheme();
  return (
    <Host matchContents={{ vertical: true }} ignoreSafeArea="all" style={TRACK_SIZE}>
      <Slider
        value={value}
        min={min}
        max={max}
        modifiers={[tint(palette.accent)]}
        onValueChange={onChange}
        onEditingChanged={onHold}
      />
    </Host>
  );
}
