import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";

const FOLDER = "assets/stickers";

export type Source = { id: string; path: string; svg: string };

export function readSources(): Source[] {
  return readdirSync(FOLDER)
    .filter((file) => file.endsWith(".svg"))
    .sort()
    .map((file) => {
      const id = basename(file, ".svg");
      const path = join(FOLDER, file);
      if (!/^[a-z]+(-[a-z]+)*$/.test(id)) throw new Error(`${path}: name it in kebab-case`);
      return { id, path, svg: readFileSync(path, "utf8") };
    });
}
