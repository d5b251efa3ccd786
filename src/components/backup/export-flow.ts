import { deliverDamagedText, deliverExport, prepareExport } from "@/lib/backup/export";
import type { Deliver } from "@/lib/backup/files";
import type { Translate } from "@/lib/i18n/translate";
import { files } from "@/lib/live/backup";
import { services } from "@/lib/live/services";
import { describeDocuments } from "@/lib/store/describe";

import { ask } from "../ui/dialog";
import { tell } from "../ui/tell";
import { toast } from "../ui/toast";
import type { FlowTools } from "./use-progress";

export async function runExport({ t, format, working }: FlowTools): Promise<void> {
  const prepared = await working(t("backup.exporting"), (pace) =>
    prepareExport(services, pace),
  ).catch(() => tell(t, t("backup.notExported"), t("backup.cannotShare")));
  if (!prepared) return;

  const { missing, files: parts } = prepared;
  if (missing.length > 0) {
    const message = t("backup.incomplete", { parts: describeDocuments(missing, t, format) });
    if (!(await goOn(t("backup.incompleteTitle"), message, t("backup.exportAnyway")))) return;
  }
  if (parts.length > 1) {
    const message = t("backup.inParts", { parts: parts.length });
    if (!(await goOn(t("backup.inPartsTitle"), message, t("backup.export")))) return;
  }

  const deliver = await chooseWay(t);
  if (!deliver) return;
  const result = await deliverExport(services, prepared, deliver);
  if (result.ok) toast(t("backup.exported"));
  else if (result.error === "failed")
    await tell(t, t("backup.notExported"), t("backup.cannotShare"));
}

export async function shareDamagedText(t: Translate): Promise<void> {
  const deliver = await chooseWay(t);
  if (!deliver) return;
  await deliverDamagedText(services, deliver).catch(() =>
    tell(t, t("backup.notExported"), t("backup.cannotShare")),
  );
}

function goOn(title: string, message: string, label: string) {
  return ask({ title, message, choices: [{ value: true, label }] });
}

async function chooseWay(t: Translate): Promise<Deliver | undefined> {
  if (!files.saveToFolder) return files.share;
  return ask({
    title: t("backup.whereTo"),
    choices: [
      { value: files.saveToFolder, label: t("backup.saveToFolder") },
      { value: files.share, label: t("backup.share"), kind: "soft" },
    ],
  });
}
