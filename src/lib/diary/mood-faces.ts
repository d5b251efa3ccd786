import type { Step } from "../records/fields";
import { MOOD_COLOURS, OUTLINE } from "../theme";

type Layer = { d: string; fill: string; stroke: string; strokeWidth: number };

const HEAD = "M32 7a25 25 0 1 0 0 50a25 25 0 1 0 0-50z";
const EYES = line("M23 27.5v1.5M41 27.5v1.5", 5);
const CHEEKS = line("M15 35.5h2M47 35.5h2", 5, "#f58a7e");

// The features are bolder than a sticker's, since a face must still read at 16 points.
const FEATURES: Record<Step, Layer[]> = {
  1: [
    line("M18.5 28.5q5 .5 8.5-4M45.5 28.5q-5 .5-8.5-4", 3),
    shape("M25 44.5c0-4.5 3-7 7-7s7 2.5 7 7q-7-3-14 0z", OUTLINE),
    { ...shape("M16.5 33c2 3 3 4.5 3 6a3 3 0 0 1-6 0c0-1.5 1-3 3-6z", "#ffffff"), stroke: "none" },
  ],
  2: [EYES, line("M24.5 43q7.5-7.5 15 0", 3)],
  3: [EYES, line("M25 40.5h14", 3)],
  4: [CHEEKS, EYES, line("M23.5 38q8.5 9 17 0", 3)],
  5: [
    CHEEKS,
    line("M18.5 28q4.5-7 9 0M36.5 28q4.5-7 9 0", 3),
    shape("M22.5 35.5h19c0 7-4 11.5-9.5 11.5s-9.5-4.5-9.5-11.5z", OUTLINE),
    { ...shape("M26 44q6-6 12 0q-6 4.5-12 0z", "#ec6556"), stroke: "none" },
  ],
};

/** A mood's face from bottom to top, in a sticker's 64-point box and without the die-cut edge. */
export function faceLayers(mood: Step): Layer[] {
  return [shape(HEAD, MOOD_COLOURS[mood]), ...FEATURES[mood]];
}

function shape(d: string, fill: string): Layer {
  return { d, fill, stroke: OUTLINE, strokeWidth: 2.5 };
}

function line(d: string, strokeWidth: number, stroke = OUTLINE): Layer {
  return { d, fill: "none", stroke, strokeWidth };
}
