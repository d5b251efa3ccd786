import { LockRow } from "@/components/lock/lock-row";
import { WritingReminderRow } from "@/components/reminders/writing-reminder-row";
import { BackupSection } from "@/components/settings/backup-section";
import { DeleteAllButton } from "@/components/settings/delete-all-button";
import { HelpLinks } from "@/components/settings/help-links";
import { Preferences } from "@/components/settings/preferences";
import { RowCard } from "@/components/ui/card";
import { Page, PageScroll } from "@/components/ui/page";
import { PageHeader } from "@/components/ui/page-header";
import { Section } from "@/components/ui/section";
import { VersionsRow } from "@/components/versions/versions-row";
import { useI18n } from "@/lib/live/i18n";

export default function SettingsRoute() {
  const { t } = useI18n();
  return (
    <Page>
      <PageHeader title={t("shell.settings")} />
      <PageScroll>
        <BackupSection />
        <VersionsRow />
        <Preferences />
        <Section title={t("shell.diary")}>
          <RowCard>
            <LockRow />
            <WritingReminderRow />
          </RowCard>
        </Section>
        <HelpLinks />
        <DeleteAllButton />
      </PageScroll>
    </Page>
  );
}
