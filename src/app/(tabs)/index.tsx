import { DamageNotice } from "@/components/shell/damage-notice";
import { OnThisDay } from "@/components/today/on-this-day";
import { WritingDesk } from "@/components/today/writing-desk";
import { Page, PageScroll } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { useLook } from "@/lib/live/look";
import { useToday } from "@/lib/live/now";

export default function TodayRoute() {
  const { format } = useLook();
  const today = useToday();
  return (
    <Page>
      <PageHeader eyebrow={format.day(today, "weekday")} title={format.day(today, "dayMonth")} />
      {/* The clearance keeps the stickers and Save above the keyboard too. */}
      <PageScroll clearance={160}>
        <DamageNotice />
        <WritingDesk />
        <OnThisDay />
      </PageScroll>
    </Page>
  );
}
