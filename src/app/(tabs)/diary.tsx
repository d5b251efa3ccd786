import { useState } from "react";

import { MonthPage } from "@/components/diary/month-page";
import { Timeline, type Filter } from "@/components/diary/timeline";
import { useEntriesInView } from "@/components/diary/use-entries-in-view";
import { ViewSwitch, type DiaryView } from "@/components/diary/view-switch";
import { YearButton } from "@/components/diary/year-button";
import { Page } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { monthOf, type Month } from "@/lib/dates";
import { erasures } from "@/lib/live/backup";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";

export default function DiaryRoute() {
  return <Diary key={useCell(erasures, (count) => count)} />;
}

function Diary() {
  const { t } = useI18n();
  const today = useToday();
  const months = useEntriesInView();
  const [view, setView] = useState<DiaryView>("timeline");
  const [filter, setFilter] = useState<Filter>({ query: "", stickerId: null });
  const [turnedTo, setMonth] = useState<Month | null>(null);
  const month = turnedTo ?? monthOf(today);

  function showDaysWith(stickerId: string) {
    setFilter({ query: "", stickerId });
    setView("timeline");
  }

  return (
    <Page>
      <PageHeader title={t("shell.diary")}>
        {view === "calendar" && <YearButton months={months} month={month} onChoose={setMonth} />}
      </PageHeader>
      <ViewSwitch view={view} onChange={setView} />
      {view === "timeline" ? (
        <Timeline months={months} filter={filter} onFilter={setFilter} />
      ) : (
        <MonthPage
          months={months}
          month={month}
          onMonthChange={setMonth}
          onChooseSticker={showDaysWith}
        />
      )}
    </Page>
  );
}
