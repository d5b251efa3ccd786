import type { Calendar } from "@/lib/calendar/event";
import type { EventForm } from "@/lib/calendar/form";
import type { Day, Time } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";

import { Card } from "../ui/card";
import { EditorPage } from "../ui/editor-page";
import { Labelled } from "../ui/labelled";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";

type Props = { form: EventForm; location?: string; calendar: Calendar };

/** An event that cannot be changed. */
export function EventDetails({ form, location, calendar }: Props) {
  const { t, format } = useI18n();

  function moment(date: Day, time: Time): string {
    const hour = form.allDay ? t("calendar.allDay") : format.time(time);
    return `${format.day(date, "full")} · ${hour}`;
  }

  const facts = [
    [t("calendar.location"), location],
    [t("calendar.calendar"), calendar.title],
    [t("calendar.start"), moment(form.startDay, form.startTime)],
    [t("calendar.end"), moment(form.endDay, form.endTime)],
    [t("calendar.repeat"), form.repeat !== "none" && t(`calendar.${form.repeat}`)],
    [t("calendar.notes"), form.notes],
  ] as const;

  return (
    <EditorPage title={t("calendar.event")}>
      <Text selectable variant="heading">
        {form.title || t("calendar.untitled")}
      </Text>
      <Card>
        {facts
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <Labelled key={label} label={label}>
              <Text selectable>{value}</Text>
            </Labelled>
          ))}
      </Card>
      <Notice message={t("calendar.viewOnly")} />
    </EditorPage>
  );
}
