import type { Language } from "@/lib/i18n/languages";

import { VOCABULARIES } from "./vocabulary";

export function stickerNames(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries(VOCABULARIES[language].stickers).map(([id, [name]]) => [id, name]),
  );
}
