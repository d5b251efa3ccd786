import type { Calendar, CalendarEvent } from "@/lib/calendar/event";
import { hoursOn } from "@/lib/calendar/labels";
import type { Day } from "@/lib/dates";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";
import { excerpt, LINE_LIMIT } from "@/lib/text";

import { RowCard } from "../ui/card";
import { Row } from "../ui/row";
import { ColorDot } from "./color-dot";
import { openEvent } from "./open-event";

const LOCATION_LIMIT = 80;

type Props = { date: Day; events: readonly CalendarEvent[]; calendars: readonly Calendar[] };

export function EventList({ date, events, calendars }: Props) {
  const { t, format } = useI18n();
  const zone = useCell(now, (clock) => clock.zone);

  function detailOf(event: CalendarEvent): string {
    const calendar = calendars.find(({ id }) => id === event.calendarId);
    const when = [hoursOn(date, event, zone, { t, format }), calendar?.title];
    const lines = [when.filter(Boolean).join(" · "), excerpt(event.location, LOCATION_LIMIT)];
    return lines.filter(Boolean).join("\n");
  }

  return (
    <RowCard>
      {events.map((event) => (
        <Row
          key={event.key}
          title={excerpt(event.title, LINE_LIMIT) || t("calendar.untitled")}
          detail={detailOf(event)}
          leading={<ColorDot color={event.color} />}
          onPress={() => openEvent(event)}
        />
      ))}
    </RowCard>
  );
}
