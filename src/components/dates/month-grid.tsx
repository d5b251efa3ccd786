import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { addMonths, isDay, weeksOf, type Day, type Month } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";

import { pick, themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { MonthHeader } from "./month-header";
import { turnGesture } from "./turn-gesture";

type Props = {
  month: Month;
  onMonthChange: (month: Month) => void;
  /** Months that hold something. The month chooser offers their years and marks them. */
  marked?: readonly Month[];
  /** Lines between the days too, as in a planner. */
  ruled?: boolean;
  /** Usually a `DayCell`. */
  renderDay: (date: Day) => ReactNode;
};

/** The one month grid: for the diary, the calendar and picking dates. */
export function MonthGrid({ month, onMonthChange, marked, ruled = false, renderDay }: Props) {
  const { format } = useI18n();
  const styles = useStyles();

  function turn(by: number) {
    const next = addMonths(month, by);
    if (isDay(`${next}-01`)) onMonthChange(next);
  }

  const swipe = turnGesture(turn).withTestId("month-swipe");

  return (
    <View>
      <MonthHeader month={month} marked={marked} onTurn={turn} onJump={onMonthChange} />
      <View aria-hidden style={styles.initials}>
        {format.weekdayInitials().map((initial, column) => (
          <Text key={column} variant="caption" tone="muted" style={styles.initial}>
            {initial}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          {/* New rows for each month, or in a browser a swipe's release would click the new day. */}
          {weeksOf(month, format.weekStart).map((week, row) => (
            <View key={`${month} ${row}`} style={styles.week}>
              {week.map((date, column) => (
                <View key={column} style={pick(styles, "slot", { ruled: ruled && column > 0 })}>
                  {date && renderDay(date)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  initials: { flexDirection: "row", paddingBottom: 4 },
  initial: { flex: 1, textAlign: "center" },
  week: { flexDirection: "row", borderTopWidth: 1, borderColor: palette.hairline },
  slot: { flex: 1 },
  ruled: { borderStartWidth: 1, borderColor: palette.well },
}));
