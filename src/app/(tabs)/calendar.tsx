import { Page } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { useLook } from "@/lib/live/look";

export default function CalendarRoute() {
  const { t } = useLook();
  return (
    <Page>
      <PageHeader title={t("shell.calendar")} />
    </Page>
  );
}
