import { useLocalSearchParams } from "expo-router";

import { EventPage } from "@/components/calendar/event-page";
import { MissingPage } from "@/components/shell/missing-page";
import { refFrom } from "@/lib/calendar/link";
import { isDay } from "@/lib/dates";

export default function EventRoute() {
  const params = useLocalSearchParams<{ id: string; date?: string }>();
  const { id, date } = params;
  if (id === "new" && (date === undefined || isDay(date))) {
    return <EventPage key={date} date={date} />;
  }
  const target = refFrom(params);
  if (!target) return <MissingPage />;
  return <EventPage key={`${id}@${target.start}`} target={target} />;
}
