import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { eventsOn, touches, type CalendarEvent } from "@/lib/calendar/event";
import type { Feed } from "@/lib/calendar/feed";
import { dotsOf } from "@/lib/calendar/labels";
import { monthOf, type Day } from "@/lib/dates";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";

import { DayCell } from "../dates/day-cell";
import { MonthGrid } from "../dates/month-grid";
import { Icon } from "../ui/icon";
import { Section } from "../ui/section";
import { Text } from "../ui/text";
import { ColorDot } from "./color-dot";
import { EventList } from "./event-list";

const DOTS = 4;

type Props = { feed: Feed; selected: Day; onSelect: (date: Day) => void };

/** The month of the selected day, and that day's events below it. */
export function EventMonth({ feed, selected, onSelect }: Props) {
  const { t, format } = useI18n();
  const today = useToday();
  const events = eventsOn(feed.events, selected);
  const isRead = feed.range && touches(feed.range, { firstDay: selected, lastDay: selected });
  return (
    <>
      <MonthGrid
        month={monthOf(selected)}
        onMonthChange={(month) => onSelect(month === monthOf(today) ? today : `${month}-01`)}
        renderDay={(date) => (
          <EventDay
            date={date}
            events={eventsOn(feed.events, date)}
            today={date === today}
            selected={date === selected}
            onPress={() => onSelect(date)}
          />
        )}
      />
      <Section title={format.title(selected, "long")}>
        {events.length > 0 ? (
          <EventList date={selected} events={events} calendars={feed.calendars} />
        ) : isRead ? (
          <Text tone="muted">{t("calendar.noEvents")}</Text>
        ) : (
          !feed.failed && <Text tone="muted">{t("calendar.loading")}</Text>
        )}
      </Section>
    </>
  );
}

type DayProps = {
  date: Day;
  events: readonly CalendarEvent[];
  today: boolean;
  selected: boolean;
  onPress: () => void;
};

function EventDay({ events, ...cell }: DayProps) {
  const { t, format } = useI18n();
  const { colors, hasMore } = dotsOf(events, DOTS);
  const words = [format.day(cell.date, "long")];
  if (events.length > 0) words.push(t("calendar.count", { count: events.length }));
  return (
    <DayCell {...cell} label={words.join(t("common.comma"))} pressed={cell.selected}>
      <View style={styles.dots}>
        {colors.map((color, index) => (
          <ColorDot key={index} color={color} size={6} />
        ))}
        {hasMore && <Icon icon={Plus} tone="muted" size={9} />}
      </View>
    </DayCell>
  );
}

const styles = StyleSheet.create({
  dots: { flexGrow: 1, minHeight: 14, flexDirection: "row", alignItems: "center", gap: 2 },
});
