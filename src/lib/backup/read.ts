import * as v from "valibot";

import { EntrySchema, isBlank } from "../records/entry";
import { canonicalStamp, StampSchema } from "../records/schema";
import {
  CalendarPrefSchema,
  NewerSchema,
  SCHEMA_VERSION,
  SettingsSchema,
} from "../records/settings";
import { TaskSchema } from "../records/task";
import { fail, ok, type Result } from "../result";
import { faultOf, type Fault, type List } from "./fault";
import type { PickedFile } from "./files";
import { APP_TAG, SIZE_LIMIT, type Backup } from "./format";
import { between, inSteps, type Pace } from "./pace";

const BYTES_A_STEP = 256 * 1024;
const RECORDS_A_STEP = 200;

const OursSchema = v.object({ app: v.literal(APP_TAG) });
const ListSchema = v.custom<unknown[]>(Array.isArray, "list");
const OutlineSchema = v.object({
  ...OursSchema.entries,
  schemaVersion: v.literal(SCHEMA_VERSION, "choice"),
  exportedAt: v.pipe(StampSchema, v.transform(canonicalStamp)),
  entries: ListSchema,
  tasks: ListSchema,
  calendarPrefs: ListSchema,
  settings: SettingsSchema,
});

/** A file over the limit is refused unread. Rejects if the device cannot read the file. */
export async function readPicked(file: PickedFile, pace?: Pace): Promise<Result<Backup, Fault>> {
  try {
    if (file.size > SIZE_LIMIT) return fail({ cause: "tooLarge" });
    return await readBackup(await file.read(), pace);
  } finally {
    file.discard();
  }
}

/** Checks a file's bytes. It gives a backup that is safe to store, or the first fault. */
export async function readBackup(bytes: Uint8Array, pace?: Pace): Promise<Result<Backup, Fault>> {
  const json = await readJson(bytes, between(pace, 0, 0.5));
  if (!json.ok) return json;
  if (!v.is(OursSchema, json.value)) return fail({ cause: "otherApp" });
  if (v.is(NewerSchema, json.value)) return fail({ cause: "newer" });
  const outline = v.safeParse(OutlineSchema, json.value, { abortEarly: true });
  if (!outline.success) return fail(faultOf(outline.issues[0]));
  const file = outline.output;

  const entries = await readList(file, "entries", EntrySchema, "date", between(pace, 0.6, 0.9));
  if (!entries.ok) return entries;
  const tasks = await readList(file, "tasks", TaskSchema, "id", between(pace, 0.9, 1));
  if (!tasks.ok) return tasks;
  const prefs = await readList(file, "calendarPrefs", CalendarPrefSchema);
  if (!prefs.ok) return prefs;

  return ok({
    ...file,
    // The app keeps no blank entry, and one must not win a merge against a written day.
    entries: entries.value.filter((entry) => !isBlank(entry)),
    tasks: tasks.value.map((task) => ({ ...task, notificationId: null })),
    calendarPrefs: [...new Map(prefs.value.map((pref) => [pref.calendarId, pref])).values()],
  });
}

async function readJson(bytes: Uint8Array, pace?: Pace): Promise<Result<unknown, Fault>> {
  const text = await decode(bytes, pace).catch(() => undefined);
  if (text === undefined) return fail({ cause: "encoding" });
  if (!/\S/.test(text)) return fail({ cause: "empty" });
  await pace?.(1);
  try {
    return ok(JSON.parse(text));
  } catch {
    return fail({ cause: "json" });
  }
}

// On a phone the decoder is written in JavaScript, so a large file is given to it in steps.
async function decode(bytes: Uint8Array, pace?: Pace): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const pieces: string[] = [];
  await inSteps(bytes.length, BYTES_A_STEP, pace, (start, end) => {
    pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
  });
  return pieces.join("");
}

async function readList<Item>(
  file: Record<List, unknown[]>,
  list: List,
  schema: v.GenericSchema<unknown, Item>,
  unique?: keyof Item & string,
  pace?: Pace,
): Promise<Result<Item[], Fault>> {
  const items: Item[] = [];
  const seen = new Set<unknown>();
  for (const [index, input] of file[list].entries()) {
    if (index % RECORDS_A_STEP === 0) await pace?.(index / file[list].length);
    const record = { list, position: index + 1 };
    const parsed = v.safeParse(schema, input);
    if (!parsed.success) return fail({ ...faultOf(parsed.issues[0]), record });
    if (unique !== undefined) {
      const key = parsed.output[unique];
      if (seen.has(key)) return fail({ cause: "repeated", field: unique, record });
      seen.add(key);
    }
    items.push(parsed.output);
  }
  return ok(items);
}
