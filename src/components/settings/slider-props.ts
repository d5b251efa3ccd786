import { TOUCH } from "@/lib/theme";

export type TrackProps = {
  value: number;
  range: { min: number; max: number; step: number };
  /** The value may lie between two steps. */
  onChange: (value: number) => void;
  /** A finger has taken hold of the slider, or let go. */
  onHold: (isHeld: boolean) => void;
};

export type SliderProps = TrackProps & {
  label: string;
  /** The value as it is spoken. */
  words: string;
};

export const TRACK_SIZE = { width: "100%", minHeight: TOUCH } as const;
