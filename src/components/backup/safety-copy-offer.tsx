import { safetyCopy } from "@/lib/live/backup";
import { useCell } from "@/lib/live/hooks";
import { presentTranslator } from "@/lib/live/settings";

import { Button } from "../ui/button";
import { confirm } from "../ui/dialog";
import { Notice } from "../ui/notice";
import { tell } from "../ui/tell";
import { toast } from "../ui/toast";
import { describeDays } from "./describe";
import { useProgress } from "./use-progress";

export function SafetyCopyOffer() {
  const { tools, progress } = useProgress();
  const { t, format, working } = tools;
  const copy = useCell(safetyCopy, (state) => state);
  if (copy.kind !== "offered") return null;

  async function restore() {
    const result = await working(t("backup.restoring"), safetyCopy.restore);
    if (!result.ok) return tell(t, t("backup.notRestored"), t(`backup.${result.error}`));
    const say = presentTranslator();
    if (result.value.length === 0) return toast(say("backup.restored"));
    const days = describeDays(result.value, { t: say, format });
    await tell(say, say("backup.restored"), say("backup.twiceWritten", { days }));
  }

  async function decline() {
    const action = t("backup.decline");
    if (
      !(await confirm({ title: t("backup.declineTitle"), message: t("backup.noUndo"), action }))
    ) {
      return;
    }
    if (!(await safetyCopy.decline()).ok) toast(t("backup.notDeclined"));
  }

  return (
    <Notice
      kind="error"
      title={t("backup.offerTitle")}
      message={t("backup.offer", { date: format.day(copy.day, "dayMonthYear"), count: copy.lost })}
    >
      <Button kind="quiet" label={t("backup.restore")} onPress={restore} />
      <Button kind="quiet" label={t("backup.decline")} onPress={decline} />
      {progress}
    </Notice>
  );
}
