import type { ImportCost } from "@/lib/backup/plan";
import type { Day } from "@/lib/dates";
import type { Translate } from "@/lib/i18n/translate";
import type { I18n } from "@/lib/live/i18n";

const NAMED_DAYS = 10;
const NO_BREAK_SPACE = "\u00a0";

/** A sentence for each thing that an import would displace, with the days that it is about. */
export function describeCost(cost: ImportCost, t: Translate): { text: string; days?: Day[] }[] {
  const words = (["localDays", "fileDays"] as const)
    .filter((name) => cost[name].length > 0)
    .map((name) => ({
      text: t(`backup.${name}`, { days: t("backup.days", { count: cost[name].length }) }),
      days: cost[name],
    }));
  const tasks = (["overwrittenTasks", "removedTasks"] as const)
    .filter((name) => cost[name] > 0)
    .map((name) => ({
      text: t(`backup.${name}`, { tasks: t("backup.tasks", { count: cost[name] }) }),
    }));
  return [...words, ...tasks];
}

export function describeDays(
  days: readonly Day[],
  { t, format }: Pick<I18n, "t" | "format">,
): string {
  const named = days
    .slice(0, NAMED_DAYS)
    .map((date) => format.day(date, "medium").replaceAll(" ", NO_BREAK_SPACE))
    .join(t("common.comma"));
  const more = days.length - NAMED_DAYS;
  return more > 0 ? t("backup.moreDays", { days: named, more }) : named;
}

/** Such as "2 entries and 3 tasks". */
export function describeRecords(entryCount: number, taskCount: number, t: Translate): string {
  const entries = t("backup.entries", { count: entryCount });
  const tasks = t("backup.tasks", { count: taskCount });
  if (entryCount > 0 !== taskCount > 0) return entryCount > 0 ? entries : tasks;
  return t("backup.both", { entries, tasks });
}
