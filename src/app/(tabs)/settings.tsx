import { Page } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { useLook } from "@/lib/live/look";

export default function SettingsRoute() {
  const { t } = useLook();
  return (
    <Page>
      <PageHeader title={t("shell.settings")} />
    </Page>
  );
}
