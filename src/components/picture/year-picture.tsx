import { G, Path, Text } from "react-native-svg";

import { monthsOf } from "@/lib/dates";
import { layOutYear } from "@/lib/diary/year-layout";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useTheme } from "@/lib/live/theme";

import { PlacedStickers } from "../stickers/placed-stickers";
import { CONTENT_WIDTH, contentHeight, Paper } from "./paper";

export const YEAR_HEIGHT = 1080;

const TITLE_HEIGHT = 32;

export function YearPicture({ year }: { year: number }) {
  const { format } = useI18n();
  const { palette } = useTheme();
  const months = useData((data) => data.entries);

  const entries = monthsOf(year).flatMap((month) => months[month] ?? []);
  const taken = new Set(entries.flatMap(({ date, stickerId }) => (stickerId === null ? [] : date)));
  const { height, cell, boxes, spots } = layOutYear(year, {
    width: CONTENT_WIDTH,
    titleHeight: TITLE_HEIGHT,
    weekStart: format.weekStart,
  });

  return (
    <Paper height={YEAR_HEIGHT} title={String(year)}>
      <G transform={`translate(0 ${(contentHeight(YEAR_HEIGHT) - height) / 2})`}>
        {boxes.map(({ month, left, top }) => (
          <Text key={month} x={left} y={top + 18} fontSize={18} fill={palette.ink}>
            {format.month(month, "monthLong")}
          </Text>
        ))}
        <Path
          d={boxes.map(({ left, top, width }) => `M${left} ${top + 27}h${width}`).join("")}
          stroke={palette.hairline}
          strokeWidth={1.5}
        />
        <Path
          d={spots.map(({ date, x, y }) => (taken.has(date) ? "" : `M${x} ${y}v.1`)).join("")}
          stroke={palette.hairline}
          strokeWidth={5}
        />
        <PlacedStickers spots={spots} entries={entries} size={cell} />
      </G>
    </Paper>
  );
}
