import { useController, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { wallClock } from "@/lib/dates";
import { useCell, useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";
import { upkeep } from "@/lib/live/tasks";
import type { TaskFields } from "@/lib/tasks/fields";
import { reminderInstant } from "@/lib/tasks/reminder";

import { RowCard } from "../ui/card";
import { CheckRow } from "../ui/check-row";
import { ReminderBanner } from "./reminder-banner";
import { ReminderOffsetField } from "./reminder-offset-field";

/** The reminder of the surrounding form, and when it would go off. */
export function ReminderFields() {
  const { t, format } = useI18n();
  const { date: today, zone, instant } = useCell(now, (present) => present);
  const defaultOffset = useData((data) => data.settings.defaultReminderMin);
  const { setValue } = useFormContext<TaskFields>();
  const [dueDate, time] = useWatch<TaskFields, ["dueDate", "time"]>({ name: ["dueDate", "time"] });
  const { field: offset } = useController<TaskFields, "reminderOffsetMin">({
    name: "reminderOffsetMin",
    rules: { deps: "dueDate" },
  });
  const at = reminderInstant({ dueDate, time, reminderOffsetMin: offset.value }, zone);

  function turn(on: boolean) {
    if (on && dueDate === null) setValue("dueDate", today, { shouldDirty: true });
    offset.onChange(on ? defaultOffset : null);
    if (on) void upkeep.askPermission();
  }

  function describe(moment: number): string {
    const wall = wallClock(moment, zone);
    return t(moment > instant ? "tasks.remindsAt" : "tasks.remindsNever", {
      day: format.day(wall.date, "short"),
      time: format.time(wall.time),
    });
  }

  return (
    <View style={styles.stack}>
      <RowCard>
        <CheckRow
          title={t("tasks.remindMe")}
          detail={at === null ? undefined : describe(at)}
          checked={offset.value !== null}
          onChange={turn}
        />
      </RowCard>
      {offset.value !== null && (
        <>
          <ReminderOffsetField
            allowOff
            label={t("tasks.reminder")}
            value={offset.value}
            onChange={offset.onChange}
          />
          <ReminderBanner />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
