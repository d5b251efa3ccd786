import { describe, expect, test } from "bun:test";

import type { Language } from "@/lib/i18n/languages";

import { searchStickers, suggestStickers } from "./suggest";

describe("suggestions", () => {
  test.each<[Language, string, string[]]>([
    ["en", "Rainy but calm", ["rain", "calm"]],
    ["en", "Calm. RAIN, rain and more rain!", ["calm", "rain"]],
    ["en", "Missed the train", ["train"]],
    ["en", "Caught a cold on a cold day", ["ill", "cold"]],
    ["en", "Nothing much", ["meh"]],
    ["en", "Not happy", ["sad"]],
    ["en", "Can’t wait to see my sisters", ["excited", "family"]],
    ["es", "Llovió y tomé un té con mi abuela", ["rain", "tea", "family"]],
    ["es", "Un te\u0301 tranquilo", ["tea", "calm"]],
    ["es", "Un día muy happy", ["happy"]],
    ["de", "Ein ruhiger, verregneter Tag mit Fussball", ["calm", "rain", "sport"]],
    ["fr", "Du pain et un thé avec le chat", ["baking", "tea", "cat"]],
    ["fr", "Fatiguée, mais j’ai vu l’arc-en-ciel", ["tired", "rainbow"]],
    ["ja", "雨", ["rain"]],
    ["ja", "今日雨だったけど穏やかな一日", ["rain", "calm"]],
    ["ja", "雨　散歩\n猫", ["rain", "walk", "cat"]],
    ["ja", "風邪でｺｰﾋｰも飲めない", ["ill", "coffee"]],
    ["ja", "今日はyogaをした", ["calm"]],
  ])("in %s, %p offers %p", (language, text, ids) => {
    expect(suggestStickers(text, language)).toEqual(ids);
  });

  test.each<[Language, string]>([
    ["en", ""],
    ["en", "constructor __proto__ ( * \\"],
    ["en", "I won't say that my brain is a category, and I'll be there soon"],
    ["en", "lluvia"],
    ["es", "Te dije que son las once, sea como sea, y no hay planes para el que bebe"],
    ["de", "Das war die Art Gift, die er plant. Mist, ich heiße ja fast wie der Hut"],
    ["fr", "Il a été en train de dire que ça marche, car son frigo est plus sale, parce que the"],
    ["ja", "日本の山田さんは本当に大丈夫。パンダが可愛い。3本ある。来月の予定"],
  ])("in %s, %p offers nothing", (language, text) => {
    expect(suggestStickers(text, language)).toEqual([]);
  });
});

describe("the picker's search", () => {
  test("an exact name comes before a longer one", () => {
    expect(searchStickers(" RAIN ", "en")).toEqual(["rain", "rainbow"]);
  });

  test("a name comes before a word", () => {
    const found = searchStickers("co", "en");
    expect(found.indexOf("coffee")).toBeLessThan(found.indexOf("ill"));
  });

  test("it finds words that are too ambiguous to suggest", () => {
    expect(searchStickers("pet", "en")).toEqual(["cat", "dog"]);
  });

  test("accents are optional, and English works in every language", () => {
    expect(searchStickers("the", "fr")[0]).toBe("tea");
    expect(searchStickers("umbre", "de")).toEqual(["rain"]);
  });

  test("hiragana finds kanji and katakana words", () => {
    expect(searchStickers("あめ", "ja")).toEqual(["rain"]);
    expect(searchStickers("こーひ", "ja")).toEqual(["coffee"]);
  });

  test("a query that starts no word is read as a sentence", () => {
    expect(searchStickers("walked the dog", "en")).toEqual(["walk", "dog"]);
  });

  test.each(["", "  ", "zzzz", "(*\\"])("%p finds nothing", (query) => {
    expect(searchStickers(query, "en")).toEqual([]);
  });
});
