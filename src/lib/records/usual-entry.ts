import * as v from "valibot";

import type { Entry } from "./entry";
import { BLANK, FIELD_NAMES, FieldsSchema, kindOf, type Fields } from "./fields";
import { DaySchema, IdSchema, isUsualStamp } from "./schema";

const FIELD_CHECKS = FIELD_NAMES.map((name) => {
  const schema = FieldsSchema.entries[name];
  const check = "check" in schema ? schema.check : (input: unknown) => v.is(schema, input);
  return { name, blank: BLANK[name], check };
});

/**
 * Whether the entry schema would pass this record unchanged, as it does all that the app has stored.
 * It runs that schema's own checks without building a copy, which is most of the cost of loading.
 */
export function isUsualEntry(record: unknown): record is Entry {
  return (
    isObject(record) &&
    IdSchema.check(record.id) &&
    DaySchema.check(record.date) &&
    isUsualStamp(record.createdAt) &&
    (record.updatedAt === record.createdAt || isUsualStamp(record.updatedAt)) &&
    hasSoundFields(record) &&
    record.kind === kindOf(record)
  );
}

function hasSoundFields(
  record: Record<string, unknown>,
): record is Record<string, unknown> & Fields {
  return FIELD_CHECKS.every(({ name, blank, check }) => {
    const value = record[name];
    return value === blank || (isEmptyList(value) && isEmptyList(blank)) || check(value);
  });
}

function isObject(input: unknown): input is Record<string, unknown> {
  return typeof input === "object" && input !== null;
}

function isEmptyList(input: unknown): boolean {
  return Array.isArray(input) && input.length === 0;
}
