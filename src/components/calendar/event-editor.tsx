import { valibotResolver } from "@hookform/resolvers/valibot";
import { useRef, useState } from "react";
import { FormProvider, useController, useForm, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";

import { changesNothing } from "@/lib/calendar/edit";
import type { Calendar, CalendarEvent } from "@/lib/calendar/event";
import { eventSchema, type EventForm } from "@/lib/calendar/form";
import type { Outcome, Problem } from "@/lib/calendar/steps";
import { events, reloadCalendar } from "@/lib/live/calendar";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";
import { NOTE_LIMIT } from "@/lib/text";

import { Button } from "../ui/button";
import { EditorPage } from "../ui/editor-page";
import { FormField } from "../ui/form-field";
import { useLeaveGuard } from "../ui/leave-guard";
import { SelectField } from "../ui/select-field";
import { ColorDot } from "./color-dot";
import { askWhichToChange, askWhichToDelete, tellShortfall } from "./questions";
import { RepeatFields } from "./repeat-fields";
import { TimeFields } from "./time-fields";

type Props = { calendars: readonly Calendar[]; event?: CalendarEvent; before: EventForm };

export function EventEditor({ calendars, event, before }: Props) {
  const i18n = useI18n();
  const { t } = i18n;
  const zone = useCell(now, (clock) => clock.zone);
  const form = useForm<EventForm>({
    defaultValues: before,
    // Otherwise a missing title would hide the checks that span several fields.
    criteriaMode: "all",
    resolver: valibotResolver(eventSchema(before, zone)),
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);
  const [problem, setProblem] = useState<Problem>();
  const isBusy = useRef(false);

  /** One write at a time, and none after one has succeeded. `undefined`: the user backed out. */
  async function attempt(write: () => Promise<Outcome | undefined>) {
    if (isBusy.current) return;
    isBusy.current = true;
    const outcome = await write();
    isBusy.current = outcome?.ok === true;
    if (!outcome) return;
    reloadCalendar();
    if (!outcome.ok) return setProblem(outcome.error);
    await tellShortfall(outcome.value, i18n);
    leave();
  }

  function save(after: EventForm) {
    if (!event) return attempt(() => events.create(after));
    const edit = { before, after };
    if (changesNothing(edit)) return leave();
    return attempt(async () => {
      const scope = await askWhichToChange(event, edit, i18n);
      return scope && events.update(event, edit, scope);
    });
  }

  function remove(target: CalendarEvent) {
    return attempt(async () => {
      const scope = await askWhichToDelete(target, i18n);
      return scope && events.remove(target, scope);
    });
  }

  const isTooLong = [errors.title, errors.notes].some((error) => error?.message === "text");
  return (
    <FormProvider {...form}>
      <EditorPage
        title={t(event ? "calendar.event" : "calendar.newEvent")}
        error={isTooLong ? t("errors.tooLong") : problem && t(`calendar.${problem}`)}
        onSave={() => form.handleSubmit(save)()}
      >
        <FormField
          wraps
          name="title"
          label={t("calendar.title")}
          autoFocus={!event}
          limit={NOTE_LIMIT}
          error={errors.title && t("calendar.needsTitle")}
        />
        <TimeFields />
        <CalendarField calendars={calendars} />
        <RepeatFields calendars={calendars} event={event} before={before} />
        <FormField
          multiline
          name="notes"
          label={t("calendar.notes")}
          limit={NOTE_LIMIT}
          style={styles.notes}
        />
        {event && <Button kind="danger" label={t("common.delete")} onPress={() => remove(event)} />}
      </EditorPage>
    </FormProvider>
  );
}

function CalendarField({ calendars }: Pick<Props, "calendars">) {
  const { t } = useI18n();
  const { field } = useController<EventForm, "calendarId">({ name: "calendarId" });
  const options = calendars
    .filter(({ writable }) => writable)
    .map(({ id, title, account, color }) => ({
      value: id,
      label: title || t("calendar.untitled"),
      detail: account || undefined,
      leading: <ColorDot color={color} size={14} />,
    }));
  return (
    <SelectField
      label={t("calendar.calendar")}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 96 } });
