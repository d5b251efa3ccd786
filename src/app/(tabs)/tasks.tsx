import { Page } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { useLook } from "@/lib/live/look";

export default function TasksRoute() {
  const { t } = useLook();
  return (
    <Page>
      <PageHeader title={t("shell.tasks")} />
    </Page>
  );
}
