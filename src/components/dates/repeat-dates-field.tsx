import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";

import { REPEAT_LIMIT, type Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";

import { Button } from "../ui/button";
import { PickerField } from "../ui/picker-field";
import { Text } from "../ui/text";
import { DateSheet } from "./date-sheet";

const DATES_NAMED = 3;

type Props = {
  label: string;
  value: readonly Day[];
  error?: string;
  onChange: (dates: Day[]) => void;
};

/** Custom repeat dates for a task or an event. Only future days can be added. */
export function RepeatDatesField({ label, value, error, onChange }: Props) {
  const { t, format } = useI18n();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const words =
    value.length > DATES_NAMED
      ? t("dates.count", { count: value.length })
      : value.map((date) => format.day(date, "medium")).join(" · ");

  function toggle(date: Day) {
    onChange(
      value.includes(date) ? value.filter((other) => other !== date) : [...value, date].sort(),
    );
  }

  return (
    <>
      <PickerField
        label={label}
        value={words || undefined}
        icon={Repeat}
        error={error}
        onPress={() => setOpen(true)}
        onClear={() => onChange([])}
      />
      {isOpen && (
        <DateSheet
          multiple
          title={label}
          selected={value}
          isDisabled={(date) =>
            !value.includes(date) && (date <= today || value.length >= REPEAT_LIMIT)
          }
          onPick={toggle}
          onClose={() => setOpen(false)}
        >
          <Text aria-live="polite" variant="caption" tone="muted">
            {t("dates.chosen", { chosen: value.length, limit: REPEAT_LIMIT })}
          </Text>
          <Button label={t("common.done")} onPress={() => setOpen(false)} />
        </DateSheet>
      )}
    </>
  );
}
