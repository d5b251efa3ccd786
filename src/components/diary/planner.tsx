import { useState } from "react";
import { StyleSheet } from "react-native";

import type { Day, Month } from "@/lib/dates";
import { useToday } from "@/lib/live/now";
import { writtenMonths, type Months } from "@/lib/records/months";
import { GUTTER } from "@/lib/theme";

import { MonthGrid } from "../dates/month-grid";
import { usePageWidth } from "../ui/measures";
import { DayStickerPicker } from "./day-sticker-picker";
import { Paper } from "./paper";
import { PlannerDay } from "./planner-day";

// The page reaches into the gutters, to give the stickers room.
const MARGIN = 8;
const PADDING = 4;
const LARGEST_STICKER = 72;

type Props = { months: Months; month: Month; onMonthChange: (month: Month) => void };

/** A month as a page of a wire-bound planner. */
export function Planner({ months, month, onMonthChange }: Props) {
  const today = useToday();
  const [picking, setPicking] = useState<Day | null>(null);
  const size = Math.min(LARGEST_STICKER, Math.floor((usePageWidth() - 2 * (MARGIN + PADDING)) / 7));

  return (
    <Paper style={styles.page}>
      <MonthGrid
        ruled
        month={month}
        marked={writtenMonths(months)}
        onMonthChange={onMonthChange}
        renderDay={(date) => (
          <PlannerDay date={date} today={today} size={size} onPickSticker={setPicking} />
        )}
      />
      {picking !== null && <DayStickerPicker date={picking} onClose={() => setPicking(null)} />}
    </Paper>
  );
}

const styles = StyleSheet.create({
  page: { marginHorizontal: MARGIN - GUTTER, paddingHorizontal: PADDING, paddingBottom: PADDING },
});
