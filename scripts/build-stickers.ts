import { writeFileSync } from "node:fs";

import { SHEETS } from "@/lib/stickers/catalogue";
import type { Drawing } from "@/lib/stickers/layers";

import { contactSheet } from "./stickers/contact-sheet";
import { dieCut } from "./stickers/die-cut";
import { flatten } from "./stickers/flatten";
import { readSources } from "./stickers/sources";

const ART = "src/lib/stickers/art.generated.json";
const CONTACT_SHEET = "docs/images/stickers.png";

const ids = SHEETS.flatMap((sheet) => sheet.stickers.map((sticker) => sticker.id));
const sources = readSources();
const drawings = new Map<string, Drawing>();
const problems = ids
  .filter((id) => !sources.some((source) => source.id === id))
  .map((id) => `"${id}" is in the catalogue but has no drawing`);

for (const { id, path, svg } of sources) {
  try {
    if (!ids.includes(id)) throw new Error("add its id to src/lib/stickers/catalogue.ts");
    const layers = flatten(svg);
    drawings.set(id, { edge: dieCut(layers), layers });
  } catch (error) {
    problems.push(`${path}: ${error instanceof Error ? error.message : String(error)}`);
  }
}

if (problems.length > 0) {
  console.error(problems.join("\n"));
  process.exit(1);
}

const lines = [...drawings].map(([id, drawing]) => `  "${id}": ${JSON.stringify(drawing)}`);
writeFileSync(ART, `{\n${lines.join(",\n")}\n}\n`);
writeFileSync(CONTACT_SHEET, contactSheet(ids.flatMap((id) => drawings.get(id) ?? [])));
console.log(`Built ${drawings.size} stickers into ${ART} and ${CONTACT_SHEET}`);
