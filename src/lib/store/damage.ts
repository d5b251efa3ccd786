import type { Data } from "./data";
import { splitName, type Section } from "./documents";

/** `corrupt`: the stored text is not a sound document. `unreadable`: reading it threw. */
export type DamageKind = "corrupt" | "unreadable";

/** The documents that did not load whole, by name. */
export type Damage = Readonly<Record<string, DamageKind>>;

/** A document's name for each time that its corrupt text was copied aside. */
export type Rescued = readonly string[];

export type Loaded = { data: Data; damage: Damage; rescued: Rescued };

/** The months, task pages or days of a section that did not load whole. */
export function damagedIn(damage: Damage, section: Section, only?: DamageKind): string[] {
  return keysIn(damagedNames(damage, only), section);
}

export function hasDamage(damage: Damage, only?: DamageKind): boolean {
  return damagedNames(damage, only).length > 0;
}

export function damagedNames(damage: Damage, only?: DamageKind): string[] {
  return Object.keys(damage).filter((name) => only === undefined || damage[name] === only);
}

/** Whether some entries, drafts or tasks are stored but could not be read. */
export function hasUnreadableRecords(damage: Damage): boolean {
  const sections = ["entries", "drafts", "tasks"] as const;
  return sections.some((section) => damagedIn(damage, section, "unreadable").length > 0);
}

/** The documents whose corrupt text is kept, in place or copied aside. */
export function withDamagedText(damage: Damage, rescued: Rescued): string[] {
  return [...new Set([...rescued, ...damagedNames(damage, "corrupt")])];
}

/** The documents of these sections that may lack records: damaged now, or saved over since. */
export function incompleteNames(state: Loaded, sections: readonly Section[]): string[] {
  const { data, damage, rescued } = state;
  const unsettled = rescued.filter(
    (name) => countOf(rescued, name) > (data.device.settledRescues?.[name] ?? 0),
  );
  return [...new Set([...damagedNames(damage), ...unsettled])].filter((name) =>
    sections.some((section) => section === splitName(name).section),
  );
}

/** The months, task pages or days of a section that may lack records. */
export function incompleteIn(state: Loaded, section: Section): string[] {
  return keysIn(incompleteNames(state, [section]), section);
}

export function countOf(rescued: Rescued, name: string): number {
  return rescued.filter((other) => other === name).length;
}

function keysIn(names: readonly string[], section: Section): string[] {
  return names
    .map(splitName)
    .filter((document) => document.section === section)
    .map(({ key }) => key);
}
