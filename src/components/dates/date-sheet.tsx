import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { monthOf, type Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import { entryOn, writtenMonths, type Months } from "@/lib/records/months";

import { Sheet } from "../ui/sheet";
import { pick, themedStyles } from "../ui/styles";
import { DayCell } from "./day-cell";
import { MonthGrid } from "./month-grid";

type Props = {
  title: string;
  selected: readonly Day[];
  /** Each day is a checkbox, and the sheet stays open. */
  multiple?: boolean;
  isDisabled?: (date: Day) => boolean;
  /** For choosing a day of this diary: its written days are marked, and empty future ones dimmed. */
  diary?: Months;
  onPick: (date: Day) => void;
  onClose: () => void;
  /** Shown below the grid. */
  children?: ReactNode;
};

export function DateSheet({
  title,
  selected,
  multiple,
  isDisabled,
  diary,
  onPick,
  onClose,
  children,
}: Props) {
  const { t, format } = useI18n();
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(selected[0] ?? today));

  function renderDay(date: Day) {
    const written = diary !== undefined && entryOn(diary, date) !== undefined;
    const name = format.day(date, "full");
    return (
      <DayCell
        date={date}
        label={written ? [name, t("diary.written")].join(t("common.comma")) : name}
        role={multiple ? "checkbox" : "radio"}
        aria-checked={selected.includes(date)}
        today={date === today}
        selected={selected.includes(date)}
        centred
        disabled={isDisabled?.(date) || (diary !== undefined && date > today && !written)}
        onPress={() => onPick(date)}
      >
        {diary && <View style={pick(styles, "mark", { written })} />}
      </DayCell>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid
        month={month}
        marked={diary && writtenMonths(diary)}
        onMonthChange={setMonth}
        renderDay={renderDay}
      />
      {children}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  mark: { width: 6, height: 6, marginTop: 2, borderRadius: 3 },
  written: { backgroundColor: palette.muted },
}));
