import { useState, type ReactNode } from "react";

import { monthOf, type Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";

import { Sheet } from "../ui/sheet";
import { DayCell } from "./day-cell";
import { MonthGrid } from "./month-grid";

type Props = {
  title: string;
  selected: readonly Day[];
  /** Each day is a checkbox, and the sheet stays open. */
  multiple?: boolean;
  isDisabled?: (date: Day) => boolean;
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
  onPick,
  onClose,
  children,
}: Props) {
  const { format } = useI18n();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(selected[0] ?? today));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        renderDay={(date) => (
          <DayCell
            date={date}
            label={format.day(date, "full")}
            role={multiple ? "checkbox" : "radio"}
            aria-checked={selected.includes(date)}
            today={date === today}
            selected={selected.includes(date)}
            disabled={isDisabled?.(date)}
            onPress={() => onPick(date)}
          />
        )}
      />
      {children}
    </Sheet>
  );
}
