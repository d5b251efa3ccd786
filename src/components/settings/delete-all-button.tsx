import { eraseAllData } from "@/lib/live/backup";
import { presentTranslator } from "@/lib/live/settings";

import { confirmTwice } from "../backup/confirm-twice";
import { useProgress } from "../backup/use-progress";
import { Button } from "../ui/button";
import { tell } from "../ui/tell";
import { dismissToast, toast } from "../ui/toast";

export function DeleteAllButton() {
  const { tools, progress } = useProgress();
  const { t, working } = tools;

  async function deleteAll() {
    const question = {
      title: t("settings.deleteAllTitle"),
      message: t("settings.deleteAllMeans"),
      action: t("common.delete"),
    };
    const last = { message: t("backup.noUndo"), action: t("settings.deleteForGood") };
    if (!(await confirmTwice(t, question, last))) return;
    // An Undo would bring a record back, also one that a write still under way is about to offer.
    dismissToast();
    const result = await working(t("settings.deleting"), eraseAllData);
    dismissToast();
    const say = presentTranslator();
    if (result.ok) toast(say("settings.deleted"));
    else await tell(say, say("settings.notDeletedTitle"), say("settings.notDeleted"));
  }

  return (
    <>
      <Button kind="danger" label={t("settings.deleteAll")} onPress={deleteAll} />
      {progress}
    </>
  );
}
