import type { ReactNode } from "react";
import { G, Path, Rect, Text } from "react-native-svg";

import { useTheme } from "@/lib/live/theme";

export const PICTURE_WIDTH = 720;

const MARGIN = 22;
const PADDING = 22;
const TOP = 40;
const RINGS = 12;
const CONTENT_TOP = 150;

export const CONTENT_WIDTH = PICTURE_WIDTH - 2 * (MARGIN + PADDING);

export function contentHeight(pictureHeight: number): number {
  return pictureHeight - CONTENT_TOP - MARGIN - PADDING;
}

type Props = { height: number; title: string; children: ReactNode };

/** A wire-bound planner page on a desk. Its children are drawn from the corner below the title. */
export function Paper({ height, title, children }: Props) {
  const { palette } = useTheme();
  const sheet = { x: MARGIN, width: PICTURE_WIDTH - 2 * MARGIN, height: height - TOP - MARGIN };
  const rings = Array.from(
    { length: RINGS },
    (_, ring) => (PICTURE_WIDTH * (ring + 1)) / (RINGS + 1),
  );
  return (
    // A browser captures without the app's loaded fonts, so the picture keeps to the system's.
    <G fontFamily="system-ui, sans-serif" fontWeight="600" strokeLinecap="round">
      <Rect width={PICTURE_WIDTH} height={height} fill={palette.well} />
      <Rect {...sheet} y={TOP + 4} rx={22} fill={palette.hairline} />
      <Rect
        {...sheet}
        y={TOP}
        rx={22}
        fill={palette.card}
        stroke={palette.hairline}
        strokeWidth={1.5}
      />
      <Path
        d={rings.map((x) => `M${x} ${TOP + 20}v.1`).join("")}
        stroke={palette.hairline}
        strokeWidth={17}
      />
      <Path
        d={rings.map((x) => `M${x} ${TOP + 19}v-34`).join("")}
        stroke={palette.muted}
        strokeWidth={6}
      />
      <Text
        x={PICTURE_WIDTH / 2}
        y={CONTENT_TOP - 26}
        textAnchor="middle"
        fontSize={42}
        fontWeight="800"
        fill={palette.ink}
      >
        {title}
      </Text>
      <G transform={`translate(${MARGIN + PADDING} ${CONTENT_TOP})`}>{children}</G>
    </G>
  );
}
