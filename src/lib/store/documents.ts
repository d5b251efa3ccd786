import * as v from "valibot";

import { isDay, type Day } from "../dates";
import { DraftSchema, type Draft } from "../records/draft";
import { EntrySchema } from "../records/entry";
import { entriesOfMonth, type Months } from "../records/months";
import {
  CalendarPrefSchema,
  DeviceNotesSchema,
  NewerSchema,
  SettingsSchema,
  type CalendarPref,
  type DeviceNotes,
  type Settings,
} from "../records/settings";
import { TaskSchema } from "../records/task";
import { pageOf, type TaskPages } from "../records/task-pages";
import type { Changes } from "../storage/disk";
import { fromParts } from "../storage/parts";

/** Everything the app stores. */
export type Data = {
  entries: Months;
  tasks: TaskPages;
  drafts: Record<Day, Draft>;
  calendarPrefs: CalendarPref[];
  settings: Settings;
  device: DeviceNotes;
};

// A shelf holds one document for each of its keys, such as `entries/2027-01`.
const SHELVES = ["entries", "tasks", "drafts"] as const;
const SINGLES = ["calendarPrefs", "settings", "device"] as const;

export type Section = keyof Data;

export function emptyData(settings: Settings): Data {
  return { entries: {}, tasks: {}, drafts: {}, calendarPrefs: [], settings, device: {} };
}

/** A copy that documents can be loaded into. */
export function withOwnShelves(data: Data): Data {
  return {
    ...data,
    entries: { ...data.entries },
    tasks: { ...data.tasks },
    drafts: { ...data.drafts },
  };
}

export function documentName(shelf: (typeof SHELVES)[number], key: string): string {
  return `${shelf}/${key}`;
}

export function splitName(name: string): { section: string; key: string } {
  const [section = "", key = ""] = name.split("/");
  return { section, key };
}

/** The documents that differ, told by identity. */
export function changesBetween(before: Data, after: Data): Changes {
  const changes = new Map<string, unknown>();
  for (const shelf of SHELVES) {
    const [old, next] = [before[shelf], after[shelf]];
    if (old === next) continue;
    for (const key in next) if (next[key] !== old[key]) changes.set(`${shelf}/${key}`, next[key]);
    for (const key in old) if (!(key in next)) changes.set(`${shelf}/${key}`, null);
  }
  for (const name of SINGLES) if (before[name] !== after[name]) changes.set(name, after[name]);
  return changes;
}

/** Puts the sound records of a stored document into `data`, and says whether all were sound. */
export function loadDocument(
  data: Data,
  name: string,
  parts: readonly string[],
): "sound" | "corrupt" | "newer" {
  let value: unknown;
  try {
    value = fromParts(parts);
  } catch {
    return "corrupt";
  }
  if (v.is(NewerSchema, value)) return "newer";
  return value === null || loadValue(data, name, value) ? "sound" : "corrupt";
}

function loadValue(data: Data, name: string, value: unknown): boolean {
  const { section, key } = splitName(name);
  switch (section) {
    case "entries":
      return loadList(EntrySchema, value, (records) => {
        const entries = entriesOfMonth(key, records);
        if (entries.length > 0) data.entries[key] = entries;
        return entries;
      });
    case "tasks":
      return loadList(TaskSchema, value, (records) => {
        const tasks = records.filter((task) => pageOf(task) === key);
        if (tasks.length > 0) data.tasks[key] = tasks;
        return tasks;
      });
    case "calendarPrefs":
      return loadList(CalendarPrefSchema, value, (prefs) => (data.calendarPrefs = prefs));
    case "drafts":
      return isDay(key) && loadOne(DraftSchema, value, (draft) => (data.drafts[key] = draft));
    case "settings":
      return loadOne(SettingsSchema, value, (settings) => (data.settings = settings));
    case "device":
      return loadOne(DeviceNotesSchema, value, (notes) => (data.device = notes));
    default:
      return true;
  }
}

function loadOne<Value>(
  schema: v.GenericSchema<unknown, Value>,
  value: unknown,
  keep: (value: Value) => void,
): boolean {
  const parsed = v.safeParse(schema, value);
  if (parsed.success) keep(parsed.output);
  return parsed.success;
}

/** One bad record does not take its neighbours with it. `keep` returns the records it took. */
function loadList<Item>(
  schema: v.GenericSchema<unknown, Item>,
  value: unknown,
  keep: (items: Item[]) => Item[],
): boolean {
  if (!Array.isArray(value)) return false;
  const items: Item[] = [];
  for (const item of value) {
    const parsed = v.safeParse(schema, item);
    if (parsed.success) items.push(parsed.output);
  }
  return keep(items).length === value.length;
}
