import { splitName, type Section } from "./documents";

/** `corrupt`: the stored text is not a sound document. `unreadable`: reading it threw. */
export type DamageKind = "corrupt" | "unreadable";

/** The documents that did not load whole, by name. */
export type Damage = Readonly<Record<string, DamageKind>>;

/** The months, task pages or days of a section that did not load whole. */
export function damagedIn(damage: Damage, section: Section, only?: DamageKind): string[] {
  return Object.keys(damage)
    .filter((name) => only === undefined || damage[name] === only)
    .map(splitName)
    .filter((document) => document.section === section)
    .map(({ key }) => key);
}

export function hasDamage(damage: Damage, only?: DamageKind): boolean {
  return Object.values(damage).some((kind) => only === undefined || kind === only);
}
