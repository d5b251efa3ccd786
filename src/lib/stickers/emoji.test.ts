import { expect, test } from "bun:test";

import catalogue from "emojibase-data/en/compact.json";
import * as fc from "fast-check";

import { translatorFor } from "../i18n/translate";
import { emojiOf, emojiStickersIn } from "./emoji";
import { spokenSticker, stickerName } from "./label";

const COMPONENTS = 2;

test("each distinct emoji of a line is a sticker, in order", () => {
  expect(emojiStickersIn("Saw a 🦔!🦔 Then 👩🏽‍🚒🇯🇵🇫🇷, 1️⃣")).toEqual(
    ["🦔", "👩🏽‍🚒", "🇯🇵", "🇫🇷", "1️⃣"].map((emoji) => `emoji:${emoji}`),
  );
});

test("every emoji that Unicode lists is one sticker, with every skin tone", () => {
  const listed = catalogue
    .filter(({ group }) => group !== undefined && group !== COMPONENTS)
    .flatMap((emoji) => [emoji, ...(emoji.skins ?? [])])
    .map(({ unicode }) => unicode);
  const bare = (text = "") => text.replaceAll("\ufe0f", "");
  const strays = listed.filter((emoji) => {
    const ids = emojiStickersIn(`a${emoji}b`);
    return ids.length !== 1 || bare(emojiOf(ids[0])) !== bare(emoji);
  });
  expect(listed.length).toBeGreaterThan(3500);
  expect(strays).toEqual([]);
});

test.each([
  ["\u2764", "\u2764\ufe0f"],
  ["\u2615\ufe0f", "\u2615"],
  ["\u261d\ufe0f\u{1f3fd}", "\u261d\u{1f3fd}"],
  ["\u{1f3f3}\u200d\u{1f308}", "\u{1f3f3}\ufe0f\u200d\u{1f308}"],
  ["#\u20e3", "#\ufe0f\u20e3"],
])("%s is one sticker however a keyboard spells it", (typed, standard) => {
  expect(emojiStickersIn(typed + standard)).toEqual([`emoji:${standard}`]);
});

test.each(["Room 12 #3 *", "© ™ ↔ ▶", "楽しかった♪★☆♡", "\u2764\ufe0e", "🇯", "🏽", "𠮷"])(
  "%p holds no emoji",
  (text) => expect(emojiStickersIn(text)).toEqual([]),
);

test.each(["rain", "🦔", "emoji:", "emoji:a", "emoji:🦔🦔", "emoji:🦔<b>", "emoji:🦔\u200d"])(
  "%p is not an emoji sticker",
  (id) => expect(emojiOf(id)).toBeUndefined(),
);

test("whatever is offered from any text is a short id that gives itself again", () => {
  const piece = fc.constantFrom("🦔", "❤", "\u200d", "\ufe0f", "🏽", "🇯", "1", "\u20e3", "\u0301");
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 200, size: "medium" }), (text) => {
      for (const id of emojiStickersIn(text)) {
        expect(id.length).toBeLessThan(50);
        expect(emojiStickersIn(emojiOf(id) ?? "")).toEqual([id]);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("an emoji is its own name, which a screen reader speaks", () => {
  const t = translatorFor("en");
  expect([stickerName(t, "emoji:🦔"), spokenSticker(t, "emoji:🦔")]).toEqual(["🦔", "🦔 sticker"]);
  expect(spokenSticker(t, "emoji:ab")).toBe("Unknown sticker");
});
