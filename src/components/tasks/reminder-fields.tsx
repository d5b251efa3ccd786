import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { wallClock, type Day } from "@/lib/dates";
import { useCell, useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";
import { reminders } from "@/lib/live/reminders";
import { datesAfterSave, type TaskFields } from "@/lib/tasks/fields";
import { reminderInstant } from "@/lib/tasks/reminder";
import { datesOf } from "@/lib/tasks/repeats";

import { ReminderBanner } from "../reminders/reminder-banner";
import { RowCard } from "../ui/card";
import { CheckRow } from "../ui/check-row";
import { ReminderOffsetField } from "./reminder-offset-field";

/** The reminder of the surrounding form, and when it would next go off. */
export function ReminderFields() {
  const { t, format } = useI18n();
  const { date: today, zone, instant } = useCell(now, (present) => present);
  const defaultOffset = useData((data) => data.settings.defaultReminderMin);
  const { setValue } = useFormContext<TaskFields>();
  const [dueDate, time, repeatDates] = useWatch<TaskFields, ["dueDate", "time", "repeatDates"]>({
    name: ["dueDate", "time", "repeatDates"],
  });
  const { field: offset } = useController<TaskFields, "reminderOffsetMin">({
    name: "reminderOffsetMin",
    rules: { deps: "dueDate" },
  });
  /** The due date that turning the reminder on filled in, and that turning it off takes back. */
  const [filledIn, setFilledIn] = useState<Day>();
  const dates = datesOf(datesAfterSave({ dueDate, repeatDates }, today));

  function change(minutes: number | null) {
    if (minutes !== null) return offset.onChange(minutes);
    if (dueDate === filledIn) setValue("dueDate", null, { shouldDirty: true });
    setFilledIn(undefined);
    offset.onChange(null);
  }

  function turnOn() {
    if (dates.length === 0) {
      setValue("dueDate", today, { shouldDirty: true });
      setFilledIn(today);
    }
    change(defaultOffset);
    void reminders.askPermission();
  }

  function describe(): string | undefined {
    const instantOf = (date: Day) =>
      reminderInstant({ time, reminderOffsetMin: offset.value }, date, zone);
    const next = dates.find((date) => instantOf(date) > instant);
    const date = next ?? dates.at(-1);
    if (date === undefined) return undefined;
    const wall = wallClock(instantOf(date), zone);
    const when = { day: format.day(wall.date, "short"), time: format.time(wall.time) };
    if (next === undefined) return t("tasks.remindsNever", when);
    return t(next === dates.at(-1) ? "tasks.remindsAt" : "tasks.remindsEachDate", when);
  }

  return (
    <View style={styles.stack}>
      <RowCard>
        <CheckRow
          title={t("tasks.remindMe")}
          detail={offset.value === null ? undefined : describe()}
          checked={offset.value !== null}
          onChange={(on) => (on ? turnOn() : change(null))}
        />
      </RowCard>
      {offset.value !== null && (
        <>
          <ReminderOffsetField
            allowOff
            label={t("tasks.reminder")}
            value={offset.value}
            onChange={change}
          />
          <ReminderBanner kind="task" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
