import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";

import type { Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";

import { PickerField } from "../ui/picker-field";
import { DateSheet } from "./date-sheet";

type Props = {
  label: string;
  value: Day | null;
  error?: string;
  onChange: (date: Day) => void;
  onClear?: () => void;
};

export function DateField({ label, value, error, onChange, onClear }: Props) {
  const { format } = useI18n();
  const [isOpen, setOpen] = useState(false);

  function choose(date: Day) {
    setOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        label={label}
        value={value ? format.day(value, "medium") : undefined}
        icon={CalendarDays}
        error={error}
        onPress={() => setOpen(true)}
        onClear={onClear}
      />
      {isOpen && (
        <DateSheet
          title={label}
          selected={value ? [value] : []}
          onPick={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
