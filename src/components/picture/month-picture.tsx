import { Path, Text } from "react-native-svg";

import { dayOfMonth, weeksOf, type Month } from "@/lib/dates";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useTheme } from "@/lib/live/theme";

import { PlacedStickers } from "../stickers/placed-stickers";
import { CONTENT_WIDTH, contentHeight, Paper } from "./paper";

export const MONTH_HEIGHT = 900;

const CELL = CONTENT_WIDTH / 7;
const WEEKDAYS_HEIGHT = 38;
const NUMBER_HEIGHT = 24;

export function MonthPicture({ month }: { month: Month }) {
  const { format } = useI18n();
  const { palette } = useTheme();
  const entries = useData((data) => data.entries[month]) ?? [];

  const weeks = weeksOf(month, format.weekStart);
  const weekHeight = (contentHeight(MONTH_HEIGHT) - WEEKDAYS_HEIGHT) / weeks.length;
  const topOf = (row: number) => WEEKDAYS_HEIGHT + row * weekHeight;
  const days = weeks.flatMap((week, row) =>
    week.flatMap((date, column) =>
      date ? { date, x: (column + 0.5) * CELL, top: topOf(row) } : [],
    ),
  );
  const spots = days.map(({ date, x, top }) => ({
    date,
    x,
    y: top + (NUMBER_HEIGHT + weekHeight) / 2,
  }));

  return (
    <Paper height={MONTH_HEIGHT} title={format.month(month)}>
      {format.weekdayInitials().map((initial, column) => (
        <Text
          key={column}
          x={(column + 0.5) * CELL}
          y={24}
          textAnchor="middle"
          fontSize={19}
          fill={palette.muted}
        >
          {initial}
        </Text>
      ))}
      <Path
        d={weeks.map((_, row) => `M0 ${topOf(row)}h${CONTENT_WIDTH}`).join("")}
        stroke={palette.hairline}
        strokeWidth={1.5}
      />
      {days.map(({ date, x, top }) => (
        <Text
          key={date}
          x={x}
          y={top + NUMBER_HEIGHT}
          textAnchor="middle"
          fontSize={18}
          fill={palette.muted}
        >
          {dayOfMonth(date)}
        </Text>
      ))}
      <PlacedStickers
        spots={spots}
        entries={entries}
        size={Math.min(CELL, weekHeight - NUMBER_HEIGHT)}
      />
    </Paper>
  );
}
