import * as v from "valibot";

import type { Day } from "../dates";
import type { Entry } from "./entry";
import {
  changedFields,
  fieldsOf,
  hasFields,
  pickFields,
  TypedFieldsSchema,
  type FieldName,
  type Fields,
} from "./fields";
import { canonicalStamp, DaySchema, StampSchema } from "./schema";

/** A day's unsaved writing: the fields that differ from its entry. */
export const DraftSchema = v.object({
  fields: TypedFieldsSchema,
  /** The latest local date of its typing. Flying west does not turn its day into the future. */
  typedOn: v.optional(DaySchema),
  updatedAt: v.pipe(StampSchema, v.transform(canonicalStamp)),
});

export type Draft = v.InferOutput<typeof DraftSchema>;

/** The fields that saving this draft would change. */
export function unsavedFields(entry: Entry | undefined, draft: Draft | undefined): Partial<Fields> {
  return draft ? changedFields(fieldsOf(entry), draft.fields) : {};
}

/** A day as its writer sees it: the entry, with the draft over it. */
export function withDraft(entry: Entry | undefined, draft: Draft | undefined): Fields {
  return { ...fieldsOf(entry), ...unsavedFields(entry, draft) };
}

/** The draft with some of its fields: itself if that is all, and none if that is nothing. */
export function draftWhere(
  draft: Draft | undefined,
  isKept: (name: FieldName) => boolean,
): Draft | undefined {
  if (!draft) return undefined;
  const fields = pickFields(draft.fields, isKept);
  if (!hasFields(fields)) return undefined;
  const isWhole = Object.keys(fields).length === Object.keys(draft.fields).length;
  return isWhole ? draft : { ...draft, fields };
}

/** The draft without what its entry already holds. */
export function unsavedPart(entry: Entry | undefined, draft: Draft | undefined): Draft | undefined {
  const unsaved = unsavedFields(entry, draft);
  return draftWhere(draft, (name) => name in unsaved);
}

/** One draft with later typing over it. */
export function layerDrafts(under: Draft | undefined, over: Draft | undefined): Draft | undefined {
  if (!under || !over) return under ?? over;
  const typedOn = (under.typedOn ?? "") > (over.typedOn ?? "") ? under.typedOn : over.typedOn;
  return { ...over, typedOn, fields: { ...under.fields, ...over.fields } };
}

/** A day is not the future if it had already come where its draft was typed. */
export function isFuture(date: Day, today: Day, draft: Draft | undefined): boolean {
  return date > today && date > (draft?.typedOn ?? today);
}
