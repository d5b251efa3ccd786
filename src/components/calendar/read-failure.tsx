import { reloadCalendar } from "@/lib/live/calendar";
import { useI18n } from "@/lib/live/i18n";

import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

export function ReadFailure() {
  const { t } = useI18n();
  return (
    <Notice kind="error" message={t("calendar.readFailed")}>
      <Button kind="quiet" label={t("common.tryAgain")} onPress={reloadCalendar} />
    </Notice>
  );
}
