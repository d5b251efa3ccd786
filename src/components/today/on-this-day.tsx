import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { yearOf, type Day } from "@/lib/dates";
import { onThisDay } from "@/lib/diary/on-this-day";
import { useEntry } from "@/lib/live/diary";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { runWhenIdle } from "@/lib/live/idle";
import { useToday } from "@/lib/live/now";

import { EntryRow } from "../diary/entry-row";
import { openDay } from "../diary/open-entry";
import { RowCard } from "../ui/card";
import { Section } from "../ui/section";

// At the least, the room that the rest of Today takes, and the height of a row.
const REST_OF_PAGE = 600;
const ROW_HEIGHT = 64;

export function OnThisDay() {
  const { t } = useI18n();
  const today = useToday();
  // One string, so that saving today's line renders none of this.
  const dates = useData((data) =>
    onThisDay(data.entries, today)
      .map(({ date }) => date)
      .join(),
  );
  const limit = useRowLimit();
  if (dates === "") return null;

  return (
    <Section title={t("today.onThisDay")}>
      <RowCard>
        {dates.split(",", limit).map((date) => (
          <Memory key={date} date={date} today={today} />
        ))}
      </RowCard>
    </Section>
  );
}

/** A launch draws only the rows that can be in view. The others follow once it is over. */
function useRowLimit(): number | undefined {
  const { height } = useWindowDimensions();
  const [isLaunching, setLaunching] = useState(true);
  useEffect(() => runWhenIdle([() => setLaunching(false)]), []);
  return isLaunching ? Math.max(2, Math.ceil((height - REST_OF_PAGE) / ROW_HEIGHT)) : undefined;
}

function Memory({ date, today }: { date: Day; today: Day }) {
  const { format } = useI18n();
  const entry = useEntry(date);
  const when = date.endsWith(today.slice(4)) ? String(yearOf(date)) : format.day(date, "medium");
  return entry && <EntryRow entry={entry} when={when} onPress={() => openDay(date)} />;
}
