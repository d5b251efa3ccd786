import { useId } from "react";
import { Defs, G, Use } from "react-native-svg";

import { STEPS, type Step } from "@/lib/records/fields";
import { STICKER_BOX } from "@/lib/stickers/layers";

import { FacePaths } from "./mood-face";

/** A face by its centre. */
export type PlacedFace = { x: number; y: number; mood: Step };

/** Many faces inside one `Svg`. Each mood is drawn once and then reused. */
export function PlacedFaces({ faces, size }: { faces: readonly PlacedFace[]; size: number }) {
  const prefix = useId().replace(/\W/g, "");
  const scale = size / STICKER_BOX;
  if (faces.length === 0) return null;
  return (
    <>
      <Defs>
        {STEPS.map((mood) => (
          <G key={mood} id={`${prefix}-mood${mood}`}>
            <FacePaths mood={mood} />
          </G>
        ))}
      </Defs>
      {faces.map(({ x, y, mood }) => (
        <Use
          key={`${x} ${y}`}
          href={`#${prefix}-mood${mood}`}
          transform={[scale, 0, 0, scale, x - size / 2, y - size / 2]}
        />
      ))}
    </>
  );
}
