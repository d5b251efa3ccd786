import { isBackupDue } from "@/lib/backup/due";
import { dismissBackupBanner } from "@/lib/live/backup";
import { useCell, useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";

import { Notice } from "../ui/notice";
import { useToastFailure } from "../ui/use-toast-failure";
import { ExportButton } from "./export-button";

export function BackupBanner() {
  const { t } = useI18n();
  const toastFailure = useToastFailure();
  const instant = useCell(now, (time) => time.instant);
  const isDue = useData((data) => isBackupDue(data, instant));
  if (!isDue) return null;

  return (
    <Notice
      title={t("backup.bannerTitle")}
      message={t("backup.why")}
      onDismiss={() => dismissBackupBanner().then(toastFailure)}
    >
      <ExportButton kind="quiet" />
    </Notice>
  );
}
