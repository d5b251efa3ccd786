import { useState } from "react";

import { MonthPage } from "@/components/diary/month-page";
import { Timeline } from "@/components/diary/timeline";
import { useEntriesInView } from "@/components/diary/use-entries-in-view";
import { ViewSwitch, type DiaryView } from "@/components/diary/view-switch";
import { Page } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { monthOf, type Month } from "@/lib/dates";
import { useLook } from "@/lib/live/look";
import { useToday } from "@/lib/live/now";

export default function DiaryRoute() {
  const { t } = useLook();
  const today = useToday();
  const months = useEntriesInView();
  const [view, setView] = useState<DiaryView>("timeline");
  const [turnedTo, setMonth] = useState<Month | null>(null);

  return (
    <Page>
      <PageHeader title={t("shell.diary")} />
      <ViewSwitch view={view} onChange={setView} />
      {view === "timeline" ? (
        <Timeline months={months} />
      ) : (
        <MonthPage months={months} month={turnedTo ?? monthOf(today)} onMonthChange={setMonth} />
      )}
    </Page>
  );
}
