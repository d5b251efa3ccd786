import { describeFault } from "@/lib/backup/fault";
import type { Backup } from "@/lib/backup/format";
import { importBackup } from "@/lib/backup/import";
import { costOf, planImport, type ImportCost, type Mode } from "@/lib/backup/plan";
import { readPicked } from "@/lib/backup/read";
import { isEmpty, recordsOf } from "@/lib/backup/records";
import { undoImport } from "@/lib/backup/undo";
import { catchUp } from "@/lib/backup/update-whole";
import type { Translate } from "@/lib/i18n/translate";
import { backupServices, files, safetyCopy } from "@/lib/live/backup";
import type { I18n } from "@/lib/live/i18n";
import { store } from "@/lib/live/services";
import { presentTranslator } from "@/lib/live/settings";
import { hasUnreadableRecords } from "@/lib/store/damage";

import { tell } from "../ui/tell";
import { dismissToast, toast } from "../ui/toast";
import { confirmTwice } from "./confirm-twice";
import { describeCost, describeDays } from "./describe";
import type { FlowTools } from "./use-progress";

/** A valid file, and what each way of importing it would cost. */
export type Preview = { backup: Backup; costs: Record<Mode, ImportCost> };

/** Picks and checks a file. It says why, if the file cannot be imported. */
export async function pickBackup({ t, working }: FlowTools): Promise<Preview | void> {
  const file = await files.pick().catch(() => cannotOpen(t));
  if (!file) return;
  const read = await working(t("backup.checking"), async (onProgress) => {
    const checked = await readPicked(file, onProgress);
    return checked.ok ? { ...checked, value: await previewOf(checked.value) } : checked;
  }).catch(() => cannotOpen(t));
  if (!read) return;
  if (!read.ok) return tell(t, t("backup.invalid"), describeFault(read.error, t));
  if (!hasUnreadableRecords(store.get().damage)) return read.value;
  return tell(t, t("backup.notImported"), t("backup.unreadable"));
}

export async function runImport({ backup, costs }: Preview, mode: Mode, tools: FlowTools) {
  const { t, working } = tools;
  if (mode === "replace" && !(await confirmReplace(costs.replace, t))) return;
  const result = await working(t("backup.importing"), () =>
    safetyCopy.checkThen(() => importBackup(backupServices, backup, mode)),
  );
  if (!result.ok) {
    const isCrowded =
      result.error === "storageFull" && mode === "replace" && !isEmpty(recordsOf(store.get().data));
    return tell(
      t,
      t("backup.notImported"),
      t(`backup.${isCrowded ? "noRoomBeside" : result.error}`),
    );
  }
  // An earlier Undo would put its day or task back over what has just been imported.
  dismissToast();
  const { setId } = result.value;
  const undo = setId === undefined ? undefined : () => runUndo(setId, tools);
  toast(presentTranslator()(`backup.done_${mode}`), undo, { lasting: undo !== undefined });
}

/** Says what became of the days written since. The caller reports a failure. */
export async function runUndo(setId: string, { format }: Pick<I18n, "format">) {
  // A toast can outlive its import's undo.
  const wasUndoable = store.get().data.versions[setId]?.undo !== undefined;
  const result = await undoImport(backupServices, setId);
  if (!result.ok || !wasUndoable) return result;
  const t = presentTranslator();
  const days = describeDays(result.value, { t, format });
  if (result.value.length === 0) toast(t("backup.undone"));
  else void tell(t, t("backup.undone"), t("backup.keptSince", { days }));
  return result;
}

async function previewOf(backup: Backup): Promise<Preview> {
  await catchUp(backupServices);
  const cost = (mode: Mode) =>
    costOf(planImport(store.get().data, backup, mode, backupServices.newId));
  return { backup, costs: { merge: cost("merge"), replace: cost("replace") } };
}

function confirmReplace(cost: ImportCost, t: Translate): Promise<boolean> {
  const message = describeCost(cost, t)
    .map(({ text }) => text)
    .join("\n");
  return confirmTwice(
    t,
    {
      title: t("backup.replaceTitle"),
      message: message || t("backup.means_replace"),
      action: t("backup.replace"),
    },
    { message: t("backup.canUndo"), action: t("backup.replaceForGood") },
  );
}

function cannotOpen(t: Translate): Promise<void> {
  return tell(t, t("backup.notImported"), t("backup.cannotOpen"));
}
