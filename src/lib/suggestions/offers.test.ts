import { describe, expect, test } from "bun:test";

import * as fc from "fast-check";

import { LANGUAGES } from "../i18n/languages";
import { isSticker } from "../stickers/catalogue";
import { favouriteStickers } from "../stickers/favourites";
import { LONGEST_ROW, offersFor, readBody, readLine, readMood } from "./offers";
import { CHEERFUL, GLOOMY } from "./tone";

const STARTERS = favouriteStickers({}, "2027-01-27");

function offers(line, language = "en", favourites = STARTERS) {
  return offersFor(readLine(line, language), [], favourites);
}

function cheerIn({ suggested, padding }) {
  return [...suggested, ...padding].filter((id) => CHEERFUL.includes(id));
}

describe("what the words suggest", () => {
  test.each([
    ["en", "Rainy but calm", ["calm", "rain"]],
    ["en", "Sunny, so we walked to the wedding", ["wedding", "walk", "sun"]],
    ["en", "Caught a cold in the cold weather", ["ill", "cold"]],
    ["en", "Period cramps, hot water bottle", ["period"]],
    ["en", "Can’t wait to see my sisters", ["excited", "family"]],
    ["en", "No rain, so we swam", ["swim"]],
    ["en", "Nothing much", ["meh"]],
    ["es", "Llovió y tomé un te\u0301 con mi abuela", ["rain", "family", "tea"]],
    ["es", "Cansadísima", ["tired"]],
    ["es", "Un día muy happy", ["happy"]],
    ["de", "Ein verregneter Tag mit Fussball", ["rain", "sport"]],
    ["de", "Rückenschmerzen", ["ill"]],
    ["de", "Analogkamera und Klavierstunde", ["photo", "music"]],
    ["de", "Fruehstueck", ["breakfast"]],
    ["en", "So tireddd", ["tired"]],
    ["fr", "jai mal", ["ill"]],
    ["de", "It was a day of snow", ["snow"]],
    ["fr", "Du pain et un thé avec le chat", ["cat", "baking", "tea"]],
    ["ja", "今日雨だったけど穏やかな一日", ["calm", "rain"]],
    ["ja", "雨　散歩\nｹﾞｰﾑ", ["rain", "walk", "games"]],
    ["ja", "今日はyogaをした", ["yoga"]],
  ])("in %s, %p suggests %p", (language, line, ids) => {
    expect(offers(line, language).suggested).toEqual(ids);
  });

  test.each([
    ["en", "constructor __proto__ ( * \\ @dear # ~"],
    ["en", "I won't say that my brain is a category, and I'll be there soon"],
    ["en", "lluvia"],
    ["es", "Te dije que son las once, sea como sea, y no hay planes para el que bebe"],
    ["de", "Das war die Art Gift, die er plant. Ich heiße ja schon fast wie der Hut"],
    [
      "fr",
      "Il a été en train de dire que ça marche, car son frigo est plus sale dans le coin, parce que the",
    ],
    ["ja", "日本の山田さんは本当に大丈夫。パンダ。3本ある。来月の予定"],
  ])("in %s, %p suggests nothing", (language, line) => {
    expect(offers(line, language).suggested).toEqual([]);
  });
});

describe("tact", () => {
  test.each([
    ["en", "Lost the baby.", "grief"],
    ["en", "Had to put Biscuit to sleep", "grief"],
    ["en", "A beautiful sunny day for the funeral, lovely cake", "grief"],
    ["en", "I can't accept that she died", "grief"],
    ["en", "Lost my dad in the night", "grief"],
    ["en", "Got the phone call that Mum died", "grief"],
    ["en", "Thrilled to work on Sunday. Not.", "sad"],
    ["en", "Lost my job. Happy birthday to me.", "sad"],
    ["en", "Sunny :(", "sad"],
    ["en", "Wasn't a good day", "sad"],
    ["en", "I am not happy", "sad"],
    ["en", "Got fired, then a nice birthday lunch", "sad"],
    ["en", "Brilliant. The flight was cancelled", "angry"],
    ["de", "nicht glücklich", "sad"],
    ["de", "Ich freue mich gar nicht", "sad"],
    ["de", "Mir geht es nicht gut", "sad"],
    ["de", "Lost the baby", "grief"],
    ["es", "No estoy nada contenta", "sad"],
    ["de", "Unzufrieden", "sad"],
    ["es", "Todos felices menos yo", "lonely"],
    ["fr", "Je ne suis pas heureux", "sad"],
    ["fr", "Je ne l'aime plus", "sad"],
    ["en", "Smiled at the party and sobbed in the taxi", "sad"],
    ["ja", "誰も来なかった", "lonely"],
    ["fr", "Ma fête est gâchée, mon chat est mort", "grief"],
    ["ja", "誕生日なのに嬉しくない", "sad"],
    ["ja", "猫が亡くなった", "grief"],
  ])("in %s, %p puts %s first and nothing cheerful in the row", (language, line, first) => {
    const row = offers(line, language);
    expect(row.suggested[0]).toBe(first);
    expect(cheerIn(row)).toEqual([]);
  });

  test.each([
    ["en", "Died laughing", "happy"],
    ["en", "Killed it in the interview", "proud"],
    ["en", "Never been so happy", "happy"],
    ["en", "Not unhappy", "calm"],
    ["en", "Our son was born at the hospital", "baby"],
    ["es", "Ya no estoy triste", "calm"],
    ["en", "An awful morning, but a wonderful evening", "happy"],
    ["en", "My phone died at the beach", "beach"],
    ["es", "Me muero de risa", "happy"],
    ["de", "Ich bin nicht traurig", "calm"],
    ["es", "Nunca me había divertido tanto", "happy"],
    ["fr", "Mort de rire", "happy"],
    ["ja", "楽しくてたまらない", "happy"],
  ])("in %s, %p puts %s first and nothing gloomy in the row", (language, line, first) => {
    const { suggested, padding } = offers(line, language);
    expect(suggested[0]).toBe(first);
    expect([...suggested, ...padding].filter((id) => GLOOMY.includes(id))).toEqual([]);
  });

  test.each([
    ["en", "Emma lost her first tooth"],
    ["en", "Lost to my brother at chess"],
    ["en", "Lost my mum's keys"],
    ["en", "Didn't make it to the gym"],
    ["en", "My son passed his exam"],
    ["en", "Put the baby to sleep"],
    ["en", "The lecture put me to sleep"],
    ["en", "The dog is dead tired"],
    ["en", "The climb left me breathless"],
    ["es", "Terminamos el proyecto"],
    ["es", "Lo dejamos para mañana"],
    ["es", "Se nos fue la tarde charlando en la terraza"],
    ["de", "Das Baby ist eingeschlafen"],
    ["de", "Früh Schluss gemacht"],
    ["de", "Gegen Papa im Schach verloren"],
    ["fr", "Papa est parti ce matin à Lyon"],
    ["fr", "Je me suis fait piquer par une guêpe"],
    ["ja", "息子の靴がなくなった"],
    ["ja", "駅で友達と別れた"],
  ])("in %s, %p is no loss", (language, line) => {
    expect(offers(line, language).suggested).not.toContain("grief");
  });

  test("one small mishap does not take the party away", () => {
    expect(offers("Missed the bus to the party").suggested[0]).toBe("party");
  });

  test("when cheer and gloom are close, what the day was about comes first", () => {
    expect(offers("Happy and a little sad after the concert").suggested[0]).toBe("music");
  });

  test('a "not" that denies something unknown keeps cheer out, in the line only', () => {
    const row = offers("My birthday, and she didn't even pop in");
    expect(cheerIn(row)).toEqual([]);
    expect(row.suggested).toEqual([]);
    expect(row.padding).toContain("sad");

    const cues = [...readLine("Birthday", "en"), ...readBody("She didn't pop in", "en")];
    expect(offersFor(cues, [], STARTERS).suggested).toEqual(["birthday"]);
  });

  test("words that say nothing clear are padded without cheer, and glad ones with it", () => {
    const favourites = ["party", "emoji:🦄", "emoji:🥳", "book", "grief", ...STARTERS];
    const unclear = offers("The letter from the council", "en", favourites);
    expect(unclear.padding.slice(0, 2)).toEqual(["book", "calm"]);
    expect(cheerIn(unclear)).toEqual([]);
    expect(offers("A lovely day", "en", favourites).padding.slice(0, 5)).toEqual([
      ...favourites.slice(0, 4),
      "calm",
    ]);
  });

  test("a low mood keeps cheer out of the padding", () => {
    const cues = readLine("A lovely day", "en");
    expect(offersFor([...cues, ...readMood(3)], [], STARTERS).padding).toContain("sun");
    expect(offersFor([...cues, ...readMood(2)], [], STARTERS).padding).not.toContain("sun");
  });

  test("a loss at the end of a very long body outweighs a glad line", () => {
    const body = `${"We walked and talked. ".repeat(4000)}Then we heard that Grandad had died.`;
    const row = offersFor([...readLine("Fun day", "en"), ...readBody(body, "en")], [], STARTERS);
    expect(row.suggested[0]).toBe("grief");
    expect(cheerIn(row)).toEqual([]);
  });
});

describe("emoji", () => {
  test.each([
    ["😭", ["sad", "emoji:😭"]],
    ["Work, tea, a book, a film and 🏃🏽‍♀️", ["work", "run", "emoji:🏃🏽‍♀️", "book", "film", "tea"]],
    ["Spike died 🦔", ["grief", "emoji:🦔"]],
    ["Saw a 🦔", ["emoji:🦔"]],
    ["So happy 😭", ["happy", "sad", "emoji:😭"]],
    ["Dad died 🎂 🕯", ["grief", "remembrance", "emoji:🕯️"]],
  ])("%p suggests %p", (line, ids) => {
    expect(offers(line).suggested).toEqual(ids);
  });
});

test("any text gives a full row of distinct stickers, and none cheerful once a death is added", () => {
  const words = fc.constantFrom(
    ..."not happy but party sun nicht pas ない 楽しい , . 🎉 🦔".split(" "),
  );
  const text = fc.array(fc.oneof(words, fc.string({ unit: "binary" }))).map((all) => all.join(" "));
  fc.assert(
    fc.property(text, fc.constantFrom(...LANGUAGES), (line, language) => {
      const { suggested, padding } = offers(line, language);
      const row = [...suggested, ...padding];
      expect(new Set(row.filter(isSticker)).size).toBe(row.length);
      expect(row.length).toBeGreaterThanOrEqual(LONGEST_ROW);
      expect(cheerIn(offers(`${line}. Grandma died.`, language))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
