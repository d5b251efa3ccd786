import { useScrollToTop } from "expo-router";
import { useEffect, useRef, useState } from "react";

import { MonthPage } from "@/components/diary/month-page";
import { jumpToMonth, place } from "@/components/diary/place";
import { Timeline, type Filter } from "@/components/diary/timeline";
import { useDataInView } from "@/components/diary/use-data-in-view";
import { ViewSwitch } from "@/components/diary/view-switch";
import { YearButton } from "@/components/diary/year-button";
import { Page } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import type { Month } from "@/lib/dates";
import { erasures } from "@/lib/live/backup";
import { useDiaryView } from "@/lib/live/diary-view";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { useSearchIndex } from "@/lib/live/search";

const NO_FILTER: Filter = { query: "", stickerId: null };

export default function DiaryRoute() {
  return <Diary key={useCell(erasures, (count) => count)} />;
}

function Diary() {
  const { t } = useI18n();
  const months = useDataInView((data) => data.entries);
  const index = useSearchIndex();
  const [view, setView] = useDiaryView();
  const [filter, setFilter] = useState(NO_FILTER);

  useScrollToTop(useRef({ scrollToTop: () => jumpToMonth(null) }));
  useEffect(() => () => place.set(null), []);

  function showDaysWith(stickerId: string) {
    setFilter({ query: "", stickerId });
    setView("timeline");
  }

  function showMonth(month: Month) {
    setFilter(NO_FILTER);
    jumpToMonth(month);
    // The timeline has no heading for a month with nothing written.
    if (!months[month]) setView("calendar");
  }

  return (
    <Page toastsAtTop={view === "calendar"}>
      <PageHeader title={t("shell.diary")}>
        {view === "calendar" && <YearButton months={months} />}
      </PageHeader>
      <ViewSwitch view={view} onChange={setView} />
      {view === "timeline" ? (
        <Timeline
          months={months}
          index={index}
          filter={filter}
          onFilter={setFilter}
          onShowMonth={showMonth}
        />
      ) : (
        <MonthPage months={months} onChooseSticker={showDaysWith} />
      )}
    </Page>
  );
}
