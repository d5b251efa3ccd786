import { BackupSection } from "@/components/settings/backup-section";
import { DeleteAllButton } from "@/components/settings/delete-all-button";
import { HelpLinks } from "@/components/settings/help-links";
import { Preferences } from "@/components/settings/preferences";
import { Page, PageScroll } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { useLook } from "@/lib/live/look";

export default function SettingsRoute() {
  const { t } = useLook();
  return (
    <Page>
      <PageHeader title={t("shell.settings")} />
      <PageScroll>
        <BackupSection />
        <Preferences />
        <HelpLinks />
        <DeleteAllButton />
      </PageScroll>
    </Page>
  );
}
