import { useController } from "react-hook-form";

import type { Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";
import type { Task } from "@/lib/records/task";
import { listAfterSave, type TaskFields } from "@/lib/tasks/fields";
import { listFor } from "@/lib/tasks/lists";

import { DateField } from "../dates/date-field";
import { RepeatDatesField } from "../dates/repeat-dates-field";
import { TimeField } from "../dates/time-field";
import { Labelled } from "../ui/labelled";
import { Text } from "../ui/text";
import { ListSwitch } from "./list-switch";

/** The list, due date and time of the surrounding form. */
export function WhenFields({ task }: { task: Task | undefined }) {
  const { t } = useI18n();
  const today = useToday();
  const { field: list } = useController<TaskFields, "list">({ name: "list" });
  const { field: time } = useController<TaskFields, "time">({ name: "time" });
  const { field: dueDate, fieldState } = useController<TaskFields, "dueDate">({ name: "dueDate" });
  const landing = listAfterSave(task, { list: list.value, dueDate: dueDate.value }, today);

  function chooseDate(date: Day) {
    dueDate.onChange(date);
    list.onChange(listFor(date, today));
  }

  return (
    <>
      <Labelled label={t("tasks.list")}>
        <ListSwitch value={list.value} onChange={list.onChange} />
        {landing !== list.value && (
          <Text aria-live="polite" variant="caption" tone="muted">
            {t("tasks.listHint", { list: t(`tasks.${landing}`) })}
          </Text>
        )}
      </Labelled>
      <DateField
        label={t("tasks.dueDate")}
        value={dueDate.value}
        error={fieldState.error && t("tasks.dateRequired")}
        onChange={chooseDate}
        onClear={() => dueDate.onChange(null)}
      />
      <TimeField
        label={t("tasks.time")}
        value={time.value}
        onChange={time.onChange}
        onClear={() => time.onChange(null)}
      />
    </>
  );
}

export function RepeatField() {
  const { t } = useI18n();
  const { field, fieldState } = useController<TaskFields, "repeatDates">({ name: "repeatDates" });
  return (
    <RepeatDatesField
      label={t("tasks.repeatDates")}
      value={field.value}
      error={fieldState.error && t("tasks.repeatsInPast")}
      onChange={field.onChange}
    />
  );
}
