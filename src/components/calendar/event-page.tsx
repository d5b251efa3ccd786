import { useEffect, useState } from "react";

import type { Opened } from "@/lib/calendar/actions";
import type { EventRef } from "@/lib/calendar/event";
import { blankForm, type EventForm } from "@/lib/calendar/form";
import { defaultCalendar } from "@/lib/calendar/prefs";
import type { CalendarError } from "@/lib/calendar/writes";
import type { Day } from "@/lib/dates";
import { events } from "@/lib/live/calendar";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";
import { store } from "@/lib/live/services";
import { fail, ok, type Result } from "@/lib/result";

import { Button } from "../ui/button";
import { EditorPage } from "../ui/editor-page";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { EventDetails } from "./event-details";
import { EventEditor } from "./event-editor";

/** An event to open, or the day for a new one. */
type Props = { target?: EventRef; date?: Day };

type Loaded = Result<Opened & { form: EventForm }, CalendarError | "noWritable">;

/** Reads the event once, then mounts its form. Give each event its own `key`. */
export function EventPage(props: Props) {
  const { t } = useI18n();
  const [request, setRequest] = useState(props);
  const [loaded, setLoaded] = useState<Loaded>();
  useEffect(() => {
    void load(request).then((result) => setLoaded((shown) => (shown?.ok ? shown : result)));
  }, [request]);

  if (!loaded?.ok) {
    return (
      <EditorPage title={t(request.target ? "calendar.event" : "calendar.newEvent")}>
        {loaded ? (
          <Notice message={t(`calendar.${loaded.error}`)}>
            {loaded.error === "failed" && (
              <Button
                kind="quiet"
                label={t("common.tryAgain")}
                onPress={() => setRequest({ ...request })}
              />
            )}
          </Notice>
        ) : (
          <Text tone="muted">{t("calendar.loading")}</Text>
        )}
      </EditorPage>
    );
  }

  const { calendars, existing, form } = loaded.value;
  const calendar = calendars.find(({ id }) => id === form.calendarId);
  if (calendar && !calendar.writable) {
    return <EventDetails form={form} location={existing?.event.location} calendar={calendar} />;
  }
  return <EventEditor calendars={calendars} event={existing?.event} before={form} />;
}

async function load({ target, date }: Props): Promise<Loaded> {
  const opened = await events.open(target);
  if (!opened.ok) return opened;
  const { calendars, existing } = opened.value;
  if (existing) return ok({ calendars, existing, form: existing.form });
  const calendar = defaultCalendar(calendars, store.get().data.calendarPrefs);
  if (!calendar) return fail("noWritable");
  return ok({ calendars, form: blankForm(calendar.id, date ?? now.get().date, now.get()) });
}
