import { useId, type ReactElement } from "react";
import Svg, { Defs, G, Rect, Use } from "react-native-svg";

import type { Day } from "@/lib/dates";
import type { YearLayout } from "@/lib/diary/year-layout";
import { useTheme } from "@/lib/live/theme";
import type { Entry } from "@/lib/records/entry";
import { STICKER_BOX, stickerTilt } from "@/lib/stickers/art";

import { StickerPaths } from "../stickers/sticker";
import { dotColour } from "./dot-colour";
import { Dots, type Dot } from "./dots";

// A drawing does not fill its box, so the box may be larger than the day.
const OVERSIZE = 1.05;

type Props = { layout: YearLayout; entries: readonly Entry[]; today: Day };

/** Every day's sticker or dot in one view. Each distinct sticker is parsed once and then reused. */
export function YearDrawing({ layout: { width, height, cell, spots }, entries, today }: Props) {
  const { palette } = useTheme();
  const prefix = useId().replace(/\W/g, "");
  const byDate = new Map(entries.map((entry) => [entry.date, entry]));
  const ids = [...new Set(entries.flatMap((entry) => entry.stickerId ?? []))];
  const now = spots.find(({ date }) => date === today);

  const dots: Dot[] = [];
  const stickers: ReactElement[] = [];
  for (const { date, x, y } of spots) {
    const entry = byDate.get(date);
    if (!entry) {
      dots.push({ x, y, radius: date > today ? 1.25 : 2, colour: palette.hairline });
    } else if (entry.stickerId === null) {
      const radius = cell * (entry.mood ? 0.21 : 0.13);
      dots.push({ x, y, radius, colour: dotColour(palette, entry.mood) });
    } else {
      const href = `#${prefix}-${ids.indexOf(entry.stickerId)}`;
      stickers.push(<Use key={date} href={href} transform={placing(date, x, y, cell)} />);
    }
  }

  return (
    <Svg aria-hidden testID="year-drawing" width={width} height={height}>
      <Defs>
        {ids.map((id, index) => (
          <G key={id} id={`${prefix}-${index}`}>
            <StickerPaths id={id} />
          </G>
        ))}
      </Defs>
      {now && (
        <Rect
          x={now.x - cell / 2}
          y={now.y - cell / 2}
          width={cell}
          height={cell}
          rx={6}
          fill={palette.wash}
          stroke={palette.accent}
        />
      )}
      <Dots dots={dots} />
      {stickers}
    </Svg>
  );
}

/** Centres a sticker on a point, at its day's angle. A phone takes a matrix without parsing it. */
function placing(
  date: Day,
  x: number,
  y: number,
  cell: number,
): [number, number, number, number, number, number] {
  const angle = (stickerTilt(date) * Math.PI) / 180;
  const scale = (cell * OVERSIZE) / STICKER_BOX;
  const cos = Math.cos(angle) * scale;
  const sin = Math.sin(angle) * scale;
  const half = STICKER_BOX / 2;
  return [cos, sin, -sin, cos, x - half * (cos - sin), y - half * (sin + cos)];
}
