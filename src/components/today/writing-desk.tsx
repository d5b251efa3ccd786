import Moon from "lucide-react-native/icons/moon";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { addDays, NIGHT_ENDS, type Day } from "@/lib/dates";
import { drafts, useDrafts, useEntry, useWritingDay } from "@/lib/live/diary";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now, useToday } from "@/lib/live/now";

import { openEntry } from "../diary/open-entry";
import { RowCard } from "../ui/card";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { LineCard } from "./line-card";

/** The line card, and the ways back to writing that is not finished. */
export function WritingDesk() {
  const today = useToday();
  const date = useWritingDay();
  return (
    <>
      <LineCard key={date} date={date} isToday={date === today} />
      <LooseEnds today={today} shown={date} />
    </>
  );
}

function LooseEnds({ today, shown }: { today: Day; shown: Day }) {
  const { t, format } = useI18n();
  const draftDates = useDraftDates(shown);
  const atRisk = useCell(drafts, (all) => all.atRisk);
  const yesterday = addDays(today, -1);
  const isNight = useCell(now, ({ time }) => time < NIGHT_ENDS);
  const isYesterdayEmpty = !useEntry(yesterday) && ![shown, ...draftDates].includes(yesterday);
  const offersYesterday = isNight && isYesterdayEmpty;
  if (!offersYesterday && draftDates.length === 0) return null;

  return (
    <RowCard>
      {offersYesterday && (
        <Row
          title={t("today.writeForYesterday")}
          leading={<Icon icon={Moon} tone="accent" />}
          onPress={() => openEntry(yesterday)}
        />
      )}
      {draftDates.map((date) => (
        <Row
          key={date}
          title={t(atRisk ? "entry.draftAtRisk" : "today.unsavedDraft")}
          tone={atRisk ? "danger" : "ink"}
          detail={format.title(date, "full")}
          leading={<Icon icon={PencilLine} tone="accent" />}
          onPress={() => openEntry(date)}
        />
      ))}
    </RowCard>
  );
}

/** Days with unsaved writing that the line card does not show, newest first. */
function useDraftDates(shown: Day): Day[] {
  // One string, so that a keystroke that adds no date renders nothing.
  const dates = useDrafts(() =>
    drafts
      .dates()
      .filter((date) => date !== shown || Object.keys(drafts.unsaved(date)).join() !== "summary")
      .join(),
  );
  return dates === "" ? [] : dates.split(",").sort().reverse();
}
