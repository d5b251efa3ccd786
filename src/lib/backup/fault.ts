import type * as v from "valibot";

import type { Translate } from "../i18n/translate";

/** The messages that the record schemas give. */
const FIELD_CAUSES = [
  "boolean",
  "choice",
  "date",
  "datetime",
  "gratitude",
  "id",
  "integer",
  "list",
  "minutes",
  "repeatDates",
  "required",
  "scale",
  "text",
  "textScale",
  "time",
] as const;

type FileCause = "tooLarge" | "empty" | "encoding" | "json" | "otherApp" | "newer";
type RecordCause = "missing" | "record" | "tooLong" | "repeated";

export type List = "entries" | "drafts" | "tasks" | "calendarPrefs";

/** Why a file is not a backup. `position` counts from 1. */
export type Fault = {
  cause: FileCause | RecordCause | (typeof FIELD_CAUSES)[number];
  field?: string;
  record?: { list: List; position: number };
};

export function faultOf(issue: v.BaseIssue<unknown>): Fault {
  const field = issue.path?.map(({ key }) => key).filter((key) => typeof key === "string");
  return { cause: causeOf(issue), ...(field && { field: field.join(".") }) };
}

/** One line, such as "entry 12: mood must be 1–5". Fields keep the names that they have in the file. */
export function describeFault({ cause, field, record }: Fault, t: Translate): string {
  const problem = t(`backup.fault_${cause}`, { field: field ?? t("backup.thisRecord") });
  return record ? t(`backup.in_${record.list}`, { position: record.position, problem }) : problem;
}

function causeOf({ input, message }: v.BaseIssue<unknown>): Fault["cause"] {
  // JSON has no way to say `undefined`.
  if (input === undefined) return "missing";
  if (message === "text" && typeof input === "string") return "tooLong";
  return FIELD_CAUSES.find((cause) => cause === message) ?? "record";
}
