import Moon from "lucide-react-native/icons/moon";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { addDays, type Day } from "@/lib/dates";
import { drafts, useEntry } from "@/lib/live/diary";
import { useCell, useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now, useToday } from "@/lib/live/now";
import { unsavedFields } from "@/lib/records/draft";
import { entryOn } from "@/lib/records/months";

import { openEntry } from "../diary/open-entry";
import { Button } from "../ui/button";
import { RowCard } from "../ui/card";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { Row } from "../ui/row";
import { LineCard } from "./line-card";
import { useWritingDay } from "./use-writing-day";

const NIGHT_ENDS = "04:00";

/** The line card, and the ways back to writing that is not finished. */
export function WritingDesk() {
  const { t, format } = useI18n();
  const today = useToday();
  const { date, turnOver } = useWritingDay();
  return (
    <>
      {date !== today && (
        <Notice message={t("today.writingFor", { date: format.day(date, "long") })}>
          <Button kind="quiet" label={t("today.switchToToday")} onPress={turnOver} />
        </Notice>
      )}
      <LineCard key={date} date={date} />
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

/** Days with unsaved writing that the line card does not show. */
function useDraftDates(shown: Day): Day[] {
  const months = useData((data) => data.entries);
  // One string, so that a keystroke that adds no date renders nothing.
  const dates = useCell(drafts, (all) =>
    Object.keys(all.drafts)
      .filter((date) =>
        Object.keys(unsavedFields(entryOn(months, date), all.drafts[date])).some(
          (field) => date !== shown || field !== "summary",
        ),
      )
      .join(),
  );
  return dates === "" ? [] : dates.split(",").sort().reverse();
}
