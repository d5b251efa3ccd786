import Svg, { G, Path } from "react-native-svg";

import { faceLayers } from "@/lib/diary/mood-faces";
import type { Step } from "@/lib/records/fields";
import { withDieCut } from "@/lib/stickers/layers";

const EDGE = "M32 2a30 30 0 1 0 0 60a30 30 0 1 0 0-60z";
// A smaller face gives the room of its white edge to its features.
const EDGED_FROM = 32;

type Props = { mood: Step; size: number };

/** The drawing alone. Whatever holds it says its name. */
export function MoodFace({ mood, size }: Props) {
  const isEdged = size >= EDGED_FROM;
  return (
    <Svg
      aria-hidden
      testID={`mood-${mood}`}
      width={size}
      height={size}
      viewBox={isEdged ? "0 0 64 64" : "5 5 54 54"}
      style={{ flexShrink: 0 }}
    >
      <FacePaths mood={mood} edged={isEdged} />
    </Svg>
  );
}

export function FacePaths({ mood, edged = false }: { mood: Step; edged?: boolean }) {
  const layers = faceLayers(mood);
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      {(edged ? withDieCut({ edge: EDGE, layers }) : layers).map((layer, index) => (
        <Path key={index} {...layer} />
      ))}
    </G>
  );
}
