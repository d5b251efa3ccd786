import { Host, Slider } from "@expo/ui/jetpack-compose";

import { useTheme } from "@/lib/live/theme";

import { TRACK_SIZE, type TrackProps } from "./slider-props";

/** Android's slider. The library's cross-platform one does not say when the finger lets go. */
export function SliderTrack({ value, range: { min, max, step }, onChange, onHold }: TrackProps) {
  const { accent, hairline } = useTheme().palette;
  return (
    <Host matchContents={{ vertical: true }} style={TRACK_SIZE}>
      <Slider
        value={value}
        min={min}
        max={max}
        steps={Math.round((max - min) / step) - 1}
        colors={{ activeTrackColor: accent, inactiveTrackColor: hairline, thumbColor: accent }}
        onValueChange={(next) => {
          onHold(true);
          onChange(next);
        }}
        onValueChangeFinished={() => onHold(false)}
      />
    </Host>
  );
}
