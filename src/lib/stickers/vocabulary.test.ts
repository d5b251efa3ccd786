import { describe, expect, test } from "bun:test";

import type { Language } from "@/lib/i18n/languages";

import { SHEETS } from "./catalogue";
import { stickerNames } from "./names";
import { searchStickers, suggestStickers } from "./suggest";
import { splitWords, VOCABULARIES } from "./vocabulary";

const IDS = SHEETS.flatMap((sheet) => sheet.stickers.map((sticker) => sticker.id));

describe.each<Language>(["en", "es", "de", "fr", "ja"])("in %s", (language) => {
  const names = stickerNames(language);
  const stickers = Object.entries(VOCABULARIES[language].stickers);

  test("every sticker has a name and words", () => {
    expect(IDS.filter((id) => !names[id]?.trim())).toEqual([]);
    expect(stickers.filter(([, [, words]]) => splitWords(words).length < 2)).toEqual([]);
  });

  test("a sticker comes first in a search for its name", () => {
    expect(
      stickers
        .map(([id]) => id)
        .filter((id) => searchStickers(names[id] ?? "", language)[0] !== id),
    ).toEqual([]);
  });

  test("every word suggests its own sticker and no other", () => {
    const strays = stickers.flatMap(([id, [, words]]) =>
      splitWords(words).filter((word) => suggestStickers(word, language).join() !== id),
    );
    expect(strays).toEqual([]);
  });
});
