import * as v from "valibot";

import { nextStamp, stampOf, type Day } from "../dates";
import { BODY_LIMIT, excerpt, LINE_LIMIT, NOTE_LIMIT } from "../text";
import { canonicalStamp, DaySchema, IdSchema, StampSchema, textUpTo } from "./schema";

export const STEPS = [1, 2, 3, 4, 5] as const;
export const SCALES = ["mood", "energy", "focus"] as const;

export const GRATITUDE_ITEMS = 3;
const EXCERPT_LENGTH = 120;

const StepSchema = v.nullable(v.picklist(STEPS, "scale"));

/** What the diarist writes. The form, the store and import all check it with this. */
export const FieldsSchema = v.object({
  summary: textUpTo(LINE_LIMIT),
  body: textUpTo(BODY_LIMIT),
  mood: StepSchema,
  energy: StepSchema,
  focus: StepSchema,
  gratitude: v.pipe(
    v.array(textUpTo(NOTE_LIMIT), "gratitude"),
    v.maxLength(GRATITUDE_ITEMS, "gratitude"),
  ),
  reflection: textUpTo(NOTE_LIMIT),
  stickerId: v.nullable(IdSchema),
});

export const EntrySchema = v.pipe(
  v.object({
    id: IdSchema,
    date: DaySchema,
    kind: v.picklist(["oneLine", "full"], "choice"),
    ...FieldsSchema.entries,
    createdAt: StampSchema,
    updatedAt: StampSchema,
  }),
  v.transform((entry) => {
    entry.kind = kindOf(entry);
    entry.createdAt = canonicalStamp(entry.createdAt);
    entry.updatedAt = canonicalStamp(entry.updatedAt);
    return entry;
  }),
);

export type Step = (typeof STEPS)[number];
export type Scale = (typeof SCALES)[number];
export type Fields = v.InferOutput<typeof FieldsSchema>;
export type Entry = v.InferOutput<typeof EntrySchema>;

export const BLANK: Fields = {
  summary: "",
  body: "",
  mood: null,
  energy: null,
  focus: null,
  gratitude: [],
  reflection: "",
  stickerId: null,
};

const FIELD_NAMES = v.keyof(FieldsSchema).options;

export function fieldsOf(entry: Entry | undefined): Fields {
  return entry ? v.parse(FieldsSchema, entry) : BLANK;
}

export function isBlank(fields: Fields): boolean {
  return kindOf(fields) === "oneLine" && !hasText(fields.summary) && fields.stickerId === null;
}

/** The fields of `typed` that would be saved differently from `saved`, still as typed. */
export function changedFields(saved: Fields, typed: Partial<Fields>): Partial<Fields> {
  const before = tidy(saved);
  const after = tidy({ ...saved, ...typed });
  return Object.fromEntries(
    FIELD_NAMES.filter((name) => !isSame(before[name], after[name])).map((name) => [
      name,
      typed[name],
    ]),
  );
}

/** The entry after a save: the same object if nothing changed, and none if nothing is left. */
export function revise(
  entry: Entry | undefined,
  changes: Partial<Fields>,
  at: { date: Day; now: number; newId: () => string },
): Entry | undefined {
  const saved = fieldsOf(entry);
  const changed = changedFields(saved, changes);
  const fields = tidy({ ...saved, ...changed });
  if (isBlank(fields)) return undefined;
  if (entry?.date === at.date && Object.keys(changed).length === 0) return entry;
  return {
    id: entry?.id ?? at.newId(),
    date: at.date,
    kind: kindOf(fields),
    ...fields,
    createdAt: entry?.createdAt ?? stampOf(at.now),
    updatedAt: entry ? nextStamp(at.now, entry.updatedAt) : stampOf(at.now),
  };
}

/** The line that stands for an entry on cards and widgets. */
export function headline(entry: Entry): string {
  if (hasText(entry.summary)) return entry.summary;
  const text = [entry.body, entry.reflection, ...entry.gratitude].find(hasText) ?? "";
  return excerpt(text.trim(), EXCERPT_LENGTH);
}

/** What was written on a day, in the order of its page. */
export function textsOf({ summary, body, gratitude, reflection }: Fields): string[] {
  return [summary, body, ...gratitude, reflection];
}

function kindOf(fields: Fields): "oneLine" | "full" {
  const isFull =
    fields.mood !== null ||
    fields.energy !== null ||
    fields.focus !== null ||
    hasText(fields.body) ||
    hasText(fields.reflection) ||
    fields.gratitude.some(hasText);
  return isFull ? "full" : "oneLine";
}

function tidy(fields: Fields): Fields {
  return {
    ...fields,
    summary: fields.summary.trim(),
    body: fields.body.trim(),
    gratitude: fields.gratitude.map((item) => item.trim()).filter(hasText),
    reflection: fields.reflection.trim(),
  };
}

function hasText(text: string): boolean {
  return text.trim() !== "";
}

function isSame(one: Fields[keyof Fields], other: Fields[keyof Fields]): boolean {
  return Array.isArray(one) ? JSON.stringify(one) === JSON.stringify(other) : one === other;
}
