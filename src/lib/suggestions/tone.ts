import type { StickerId } from "../stickers/catalogue";

/** How strongly a sticker's words speak for a good day or, below zero, a bad one. */
const TONES: Partial<Record<string, number>> = {
  happy: 1,
  excited: 1,
  proud: 1,
  grateful: 1,
  calm: 0.7,
  hopeful: 0.7,
  love: 0.3,
  meh: -0.3,
  tired: -0.3,
  period: -0.5,
  hospital: -0.5,
  ill: -0.7,
  sad: -1,
  lonely: -1,
  anxious: -1,
  angry: -1,
  grief: -1,
  remembrance: -1,
} satisfies Partial<Record<StickerId, number>>;

/** How much a mention says about the day. The weather and the hour are mostly its backdrop. */
const PROMINENCE: Partial<Record<string, number>> = {
  moon: 0.7,
  idea: 0.8,
  home: 0.8,
  train: 0.8,
  car: 0.8,
  study: 0.9,
  restaurant: 0.9,
  plane: 0.9,
  plant: 0.9,
  tired: 0.9,
  shopping: 0.9,
  chat: 0.9,
  sun: 0.9,
  cloud: 0.9,
  wind: 0.9,
  cold: 0.9,
  heat: 0.9,
  tea: 0.9,
  coffee: 0.9,
  breakfast: 0.9,
  love: 0.95,
  happy: 1.05,
  proud: 1.05,
  faith: 1.1,
  dog: 1.1,
  cat: 1.1,
  camping: 1.2,
  haircut: 1.2,
  dentist: 1.2,
  hospital: 1.2,
  period: 1.2,
  theatre: 1.2,
  birthday: 1.3,
  moving: 1.4,
  christmas: 1.5,
  halloween: 1.5,
  wedding: 1.6,
} satisfies Partial<Record<StickerId, number>>;

/** Never offered on a bad day, and never as padding unless the day is blank or plainly good. */
export const CHEERFUL: readonly string[] = [
  "happy",
  "excited",
  "proud",
  "grateful",
  "love",
  "sun",
  "rainbow",
  "heat",
  "blossom",
  "beach",
  "baby",
  "sweets",
  "drinks",
  "birthday",
  "gift",
  "party",
  "wedding",
  "christmas",
  "halloween",
] satisfies StickerId[];

export const MOURNING: readonly string[] = ["grief", "remembrance"] satisfies StickerId[];

/** Offered only when the words call for them, and never first on a good day. */
export const GLOOMY: readonly string[] = [...MOURNING, "sad", "lonely", "anxious", "angry"];

/** All that is offered on a day of loss, besides the padding for it. */
export const FIT_FOR_LOSS: readonly string[] = [
  ...GLOOMY,
  ...(["faith", "hospital", "ill", "tired", "dog", "cat", "rain"] satisfies StickerId[]),
];

/** All that is offered on a day of distress: those, and what the trouble may be about. */
export const FIT_FOR_DISTRESS: readonly string[] = [
  ...FIT_FOR_LOSS,
  ...([
    "hopeful",
    "doctor",
    "medicine",
    "period",
    "work",
    "study",
    "money",
    "car",
  ] satisfies StickerId[]),
];

/** Stickers whose words back each other up: "dinner", "pasta" and "dessert" tell of one meal. */
const THEMES: StickerId[][] = [
  ["happy", "excited", "proud", "grateful", "calm"],
  ["family", "child", "baby", "love"],
  ["friends", "chat", "drinks", "party"],
  ["cooking", "restaurant", "breakfast", "noodles", "pizza", "salad", "sweets", "baking", "coffee"],
  ["exercise", "run", "walk", "yoga", "swim", "bike", "hike", "sport"],
  ["work", "computer", "deadline", "money"],
  ["ill", "doctor", "hospital", "medicine", "dentist"],
  ["sleep", "tired", "moon"],
];

export function themeOf(id: string): string {
  return `theme:${THEMES.find((theme) => theme.some((one) => one === id))?.[0] ?? id}`;
}

export function toneOf(id: string): number {
  return TONES[id] ?? 0;
}

/** Being tired or bored is too mild to count. */
export function isTrouble(id: string): boolean {
  return toneOf(id) <= -0.5;
}

export function prominenceOf(id: string): number {
  return PROMINENCE[id] ?? 1;
}
