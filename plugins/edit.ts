import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

export type Edit = { file: string; find: string; replacement: string };

/** Makes an edit once. Throws unless the text to replace occurs exactly once. */
export function applyEdit(source: string, { file, find, replacement }: Edit): string {
  if (source.includes(replacement)) return source;
  const parts = source.split(find);
  if (parts.length !== 2) {
    throw new Error(
      `${file} has changed: expected one of this, found ${parts.length - 1}:\n${find}`,
    );
  }
  return parts.join(replacement);
}

/** Replaces the file and never writes through it, since package managers share files by links. */
export function writeFile(path: string, content: string | Uint8Array): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.new`, content);
  renameSync(`${path}.new`, path);
}
