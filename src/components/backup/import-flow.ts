import type { Mode } from "@/lib/backup/combine";
import { describeFault } from "@/lib/backup/fault";
import type { Backup } from "@/lib/backup/format";
import { hasUnreadable, importBackup, previewImport, type Preview } from "@/lib/backup/import";
import { readPicked } from "@/lib/backup/read";
import { wallClock } from "@/lib/dates";
import type { Translate } from "@/lib/i18n/translate";
import { files } from "@/lib/live/backup";
import { drafts } from "@/lib/live/diary";
import { services, store } from "@/lib/live/services";
import { presentTranslator } from "@/lib/live/settings";

import { ask } from "../ui/dialog";
import { tell } from "../ui/tell";
import { toast } from "../ui/toast";
import { confirmTwice } from "./confirm-twice";
import type { FlowTools } from "./use-progress";

/** Pick, check, say what would happen, ask, and only then write. */
export async function runImport(tools: FlowTools): Promise<void> {
  const { t, working } = tools;
  const read = await files
    .pick()
    .then((file) => file && working(t("backup.checking"), (pace) => readPicked(file, pace)))
    .catch(() => tell(t, t("backup.notImported"), t("backup.cannotOpen")));
  if (!read) return;
  if (!read.ok) return tell(t, t("backup.invalid"), describeFault(read.error, t));
  const backup = read.value;

  await store.reread();
  if (hasUnreadable(store.get())) return tell(t, t("backup.notImported"), t("backup.unreadable"));
  const mode = await chooseMode(backup, tools);
  if (!mode) return;

  const result = await working(t("backup.importing"), () =>
    importBackup({ ...services, drafts }, backup, mode),
  );
  if (!result.ok) return tell(t, t("backup.notImported"), t(`backup.${result.error}`));
  toast(presentTranslator()(`backup.done_${mode}`));
}

async function chooseMode(backup: Backup, tools: FlowTools): Promise<Mode | undefined> {
  const { t } = tools;
  const { data } = store.get();
  const merging = describeLoss(previewImport(data, backup, "merge"), t);
  const replacing = describeLoss(previewImport(data, backup, "replace"), t);
  const mode = await ask({
    title: t("backup.importTitle"),
    message: [
      describeContent(backup, tools),
      t("backup.mergeMeans", { loss: merging }),
      t("backup.replaceMeans", { loss: replacing }),
    ].join("\n\n"),
    choices: [
      { value: "merge", label: t("backup.merge") },
      { value: "replace", label: t("backup.replace"), kind: "danger" },
    ],
  });
  if (mode !== "replace") return mode;

  const question = {
    title: t("backup.replaceTitle"),
    message: t("backup.replaceMeans", { loss: replacing }),
    action: t("backup.replace"),
  };
  const isSure = await confirmTwice(t, question, t("backup.replaceForGood"));
  return isSure ? mode : undefined;
}

function describeContent({ entries, tasks, exportedAt }: Backup, { t, format }: FlowTools): string {
  const { date } = wallClock(Date.parse(exportedAt), services.clock.zone());
  return t("backup.holds", {
    date: format.day(date, "dayMonthYear"),
    records: describeRecords(entries.length, tasks.length, t),
  });
}

function describeLoss({ entries, tasks }: Preview, t: Translate): string {
  const overwrites = entries.overwritten + tasks.overwritten > 0;
  const removes = entries.removed + tasks.removed > 0;
  const records = {
    overwritten: describeRecords(entries.overwritten, tasks.overwritten, t),
    removed: describeRecords(entries.removed, tasks.removed, t),
  };
  if (overwrites) return t(removes ? "backup.overwritesAndRemoves" : "backup.overwrites", records);
  return t(removes ? "backup.removes" : "backup.losesNothing", records);
}

function describeRecords(entryCount: number, taskCount: number, t: Translate): string {
  const entries = t("backup.entries", { count: entryCount });
  const tasks = t("backup.tasks", { count: taskCount });
  if (entryCount > 0 !== taskCount > 0) return entryCount > 0 ? entries : tasks;
  return t("backup.both", { entries, tasks });
}
