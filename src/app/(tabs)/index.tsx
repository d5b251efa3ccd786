import { useWindowDimensions } from "react-native";

import { BackupBanner } from "@/components/backup/backup-banner";
import { SafetyCopyOffer } from "@/components/backup/safety-copy-offer";
import { TodayEvents } from "@/components/calendar/today-events";
import { WritingReminderOffer } from "@/components/reminders/writing-reminder-offer";
import { DamageNotice } from "@/components/shell/damage-notice";
import { TodayTasks } from "@/components/tasks/today-tasks";
import { OnThisDay } from "@/components/today/on-this-day";
import { WeekStrip } from "@/components/today/week-strip";
import { WritingDesk } from "@/components/today/writing-desk";
import { useTextZoom } from "@/components/ui/measures";
import { Page, PageScroll } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { useI18n } from "@/lib/live/i18n";
import { useToday } from "@/lib/live/now";

// With less height than this at normal text size, a toast at the bottom would cover Save.
const ROOMY_HEIGHT = 500;

export default function TodayRoute() {
  const { format } = useI18n();
  const today = useToday();
  const isShort = useWindowDimensions().height / useTextZoom() < ROOMY_HEIGHT;
  return (
    <Page toastsAtTop={isShort}>
      <PageHeader eyebrow={format.title(today, "weekday")} title={format.day(today, "dayMonth")} />
      {/* The clearance keeps the stickers and Save above the keyboard too. */}
      <PageScroll clearance={160}>
        <DamageNotice />
        <SafetyCopyOffer />
        <WeekStrip />
        <WritingDesk />
        <WritingReminderOffer />
        <BackupBanner />
        <TodayTasks />
        <TodayEvents />
        <OnThisDay />
      </PageScroll>
    </Page>
  );
}
