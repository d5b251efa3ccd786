import * as v from "valibot";

import { changedFields, fieldsOf, FieldsSchema, type Entry, type Fields } from "./entry";

/**
 * Unsaved writing for one date. `line` is what Today's field holds; `form` is what the editor
 * changed on top of it. They are apart so that discarding in the editor keeps the line. No length
 * limit applies: a draft keeps whatever was typed or pasted.
 */
export const DraftSchema = v.object({
  /** Typed without sight of the day's entry: its month could not be read, or it was imported later. */
  blind: v.optional(v.literal(true)),
  line: v.optional(v.string()),
  form: v.optional(
    v.partial(
      v.object({
        ...FieldsSchema.entries,
        summary: v.string(),
        body: v.string(),
        gratitude: v.array(v.string()),
        reflection: v.string(),
      }),
    ),
  ),
});

export type Draft = v.InferOutput<typeof DraftSchema>;

export function draftLine(draft: Draft | undefined): string | undefined {
  return draft?.form?.summary ?? draft?.line;
}

/** The draft after typing in Today's field, or with `undefined` after saving that field. */
export function withLine(draft: Draft | undefined, line: string | undefined): Draft | undefined {
  const { summary: _replaced, ...form } = draft?.form ?? {};
  return withForm({ ...draft, line }, form);
}

export function withForm(draft: Draft | undefined, form: Partial<Fields>): Draft | undefined {
  const { form: _replaced, ...rest } = draft ?? {};
  if (Object.keys(form).length > 0) return { ...rest, form };
  return draft?.line === undefined ? undefined : rest;
}

/** The fields that saving this draft would change. */
export function unsavedFields(entry: Entry | undefined, draft: Draft | undefined): Partial<Fields> {
  if (!draft) return {};
  const line = draft.line === undefined ? {} : { summary: draft.line };
  return changedFields(fieldsOf(entry), { ...line, ...draft.form });
}

/** A day as its writer sees it: the entry, with the draft over it. */
export function withDraft(entry: Entry | undefined, draft: Draft | undefined): Fields {
  return { ...fieldsOf(entry), ...unsavedFields(entry, draft) };
}
