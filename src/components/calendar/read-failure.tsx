import { reloadCalendar } from "@/lib/live/calendar";
import { useLook } from "@/lib/live/look";

import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

export function ReadFailure() {
  const { t } = useLook();
  return (
    <Notice kind="error" message={t("calendar.readFailed")}>
      <Button kind="quiet" label={t("common.tryAgain")} onPress={reloadCalendar} />
    </Notice>
  );
}
