import type { Translate } from "@/lib/i18n/translate";

import { confirm } from "../ui/dialog";

/** For what has no Undo: the question, and then "Are you sure?" with `lastAction` on its button. */
export async function confirmTwice(
  t: Translate,
  question: Parameters<typeof confirm>[0],
  lastAction: string,
): Promise<boolean> {
  if (!(await confirm(question))) return false;
  return confirm({ title: t("backup.sureTitle"), message: t("backup.noUndo"), action: lastAction });
}
