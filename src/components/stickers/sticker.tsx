import Svg, { G, Path } from "react-native-svg";

import type { Day } from "@/lib/dates";
import { STICKER_BOX, stickerLayers, stickerTilt } from "@/lib/stickers/art";

type Props = {
  id: string;
  size: number;
  /** On a day's page a sticker lies at that day's angle. */
  date?: Day;
};

/** The drawing alone. Whatever holds it says its name. */
export function Sticker({ id, size, date }: Props) {
  return (
    <Svg
      aria-hidden
      testID={`sticker-${id}`}
      width={size}
      height={size}
      viewBox={`0 0 ${STICKER_BOX} ${STICKER_BOX}`}
      style={{ flexShrink: 0, transform: [{ rotate: `${date ? stickerTilt(date) : 0}deg` }] }}
    >
      <StickerPaths id={id} />
    </Svg>
  );
}

export function StickerPaths({ id }: { id: string }) {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      {stickerLayers(id).map((layer, index) => (
        <Path key={index} {...layer} />
      ))}
    </G>
  );
}
