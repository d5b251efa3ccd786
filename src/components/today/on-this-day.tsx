import { yearOf } from "@/lib/dates";
import { onThisDay } from "@/lib/diary/on-this-day";
import { useData } from "@/lib/live/hooks";
import { useLook } from "@/lib/live/look";
import { useToday } from "@/lib/live/now";

import { EntryRow } from "../diary/entry-row";
import { RowCard } from "../ui/card";
import { Section } from "../ui/section";

export function OnThisDay() {
  const { t, format } = useLook();
  const today = useToday();
  const entries = onThisDay(
    useData((data) => data.entries),
    today,
  );
  if (entries.length === 0) return null;

  return (
    <Section title={t("today.onThisDay")}>
      <RowCard>
        {entries.map((entry) => (
          <EntryRow
            key={entry.date}
            entry={entry}
            when={
              entry.date.endsWith(today.slice(4))
                ? String(yearOf(entry.date))
                : format.day(entry.date, "medium")
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}
