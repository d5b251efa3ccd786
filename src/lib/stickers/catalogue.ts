import { emojiOf } from "./emoji";

// Ids are stored in diaries and backups: add to them, but never rename or remove one.
const IDS = {
  feelings: [
    "happy",
    "calm",
    "excited",
    "proud",
    "grateful",
    "hopeful",
    "meh",
    "tired",
    "sad",
    "lonely",
    "anxious",
    "angry",
  ],
  weather: [
    "sun",
    "cloud",
    "rain",
    "storm",
    "snow",
    "wind",
    "rainbow",
    "moon",
    "blossom",
    "heat",
    "autumn",
    "cold",
  ],
  people: [
    "love",
    "family",
    "friends",
    "chat",
    "baby",
    "child",
    "cat",
    "dog",
    "wedding",
    "faith",
    "grief",
    "remembrance",
  ],
  health: [
    "ill",
    "doctor",
    "hospital",
    "medicine",
    "dentist",
    "period",
    "sleep",
    "bath",
    "haircut",
    "exercise",
    "run",
    "yoga",
  ],
  food: [
    "tea",
    "coffee",
    "breakfast",
    "noodles",
    "pizza",
    "salad",
    "sweets",
    "drinks",
    "cooking",
    "baking",
    "restaurant",
    "shopping",
  ],
  home: [
    "home",
    "cleaning",
    "laundry",
    "plant",
    "repair",
    "moving",
    "work",
    "computer",
    "study",
    "idea",
    "deadline",
    "money",
  ],
  hobbies: [
    "book",
    "writing",
    "music",
    "film",
    "theatre",
    "games",
    "art",
    "craft",
    "photo",
    "sport",
    "swim",
    "bike",
  ],
  outings: [
    "walk",
    "hike",
    "camping",
    "beach",
    "train",
    "car",
    "plane",
    "birthday",
    "gift",
    "party",
    "halloween",
    "christmas",
  ],
} as const;

const SHEET_ORDER: SheetId[] = [
  "feelings",
  "weather",
  "people",
  "health",
  "food",
  "home",
  "hobbies",
  "outings",
];

export type SheetId = keyof typeof IDS;
export type StickerId = (typeof IDS)[SheetId][number];
export type Sticker = { id: string; emojiOrAsset: string; labelKey: `stickerNames.${StickerId}` };
export type Sheet = { id: SheetId; stickers: Sticker[] };

export const SHEETS: Sheet[] = SHEET_ORDER.map((id) => ({ id, stickers: IDS[id].map(toSticker) }));

const BY_ID = new Map(
  SHEETS.flatMap((sheet) => sheet.stickers).map((sticker) => [sticker.id, sticker]),
);

export function findSticker(id: string): Sticker | undefined {
  return BY_ID.get(id);
}

/** Whether this release can show the id: as a drawing, or as an emoji on a badge. */
export function isSticker(id: string): boolean {
  return BY_ID.has(id) || emojiOf(id) !== undefined;
}

function toSticker(id: StickerId): Sticker {
  return { id, emojiOrAsset: `assets/stickers/${id}.svg`, labelKey: `stickerNames.${id}` };
}
