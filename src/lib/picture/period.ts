import { isDay, type Month } from "../dates";

/** What a shared picture shows. */
export type Period = { month: Month } | { year: number };

/** `2027-01` or `2027`, as in a path or a file name. */
export function periodLabel(period: Period): string {
  return "month" in period ? period.month : String(period.year);
}

export function parsePeriod(label: string): Period | undefined {
  if (isDay(`${label}-01`)) return { month: label };
  return isDay(`${label}-01-01`) ? { year: Number(label) } : undefined;
}
