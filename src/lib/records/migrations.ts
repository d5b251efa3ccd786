import * as v from "valibot";

import type { Stamp } from "../dates";
import type { Draft } from "./draft";
import { losesWords } from "./words";

export type MigrationContext = {
  now: Stamp;
  /** Keeps writing that the present form has no place for, as an earlier version. */
  setAside?: (draft: Draft) => void;
};

type Migration = (record: unknown, context: MigrationContext) => unknown;

/** By section, oldest first. Each knows its old form by its shape, and passes any other on. */
const MIGRATIONS: Readonly<Record<string, readonly Migration[]>> = {
  drafts: [fromLayeredDraft],
};

/** A record as any release stored or exported it, in the present form. Its schema checks it next. */
export function migrate(section: string, record: unknown, context: MigrationContext): unknown {
  const steps = MIGRATIONS[section];
  return steps ? steps.reduce((older, step) => step(older, context), record) : record;
}

// 0.1.0 kept Today's `line` under the editor's `form`.
const LayeredDraftSchema = v.strictObject({
  blind: v.optional(v.literal(true)),
  line: v.optional(v.string()),
  form: v.optional(v.looseObject({ summary: v.optional(v.string()) })),
});

function fromLayeredDraft(record: unknown, { now, setAside }: MigrationContext): unknown {
  if (!v.is(LayeredDraftSchema, record)) return record;
  const { line, form } = record;
  if (line === undefined) return { fields: { ...form }, updatedAt: now };
  if (losesWords([line], [form?.summary ?? line])) {
    setAside?.({ fields: { summary: line }, updatedAt: now });
  }
  return { fields: { summary: line, ...form }, updatedAt: now };
}
