import { useTheme } from "@/lib/live/theme";

import { TRACK_SIZE, type SliderProps } from "./slider-props";

export function Slider({ label, words, value, range, onChange, onHold }: SliderProps) {
  const { palette } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={words}
      {...range}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      onPointerDown={() => onHold(true)}
      onPointerUp={() => onHold(false)}
      onPointerCancel={() => onHold(false)}
      style={{ ...TRACK_SIZE, margin: 0, accentColor: palette.accent, touchAction: "pan-y" }}
    />
  );
}
