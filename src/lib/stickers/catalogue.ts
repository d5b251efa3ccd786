// Ids are stored in diaries and backups: add to them, but never rename or remove one.
const IDS = {
  feelings: [
    "happy",
    "calm",
    "love",
    "excited",
    "proud",
    "grateful",
    "meh",
    "tired",
    "sad",
    "anxious",
    "angry",
    "grief",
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
    "family",
    "friends",
    "baby",
    "chat",
    "cat",
    "dog",
    "ill",
    "doctor",
    "medicine",
    "dentist",
    "bath",
    "sleep",
  ],
  home: [
    "tea",
    "coffee",
    "breakfast",
    "noodles",
    "pizza",
    "cooking",
    "baking",
    "drinks",
    "home",
    "cleaning",
    "laundry",
    "plant",
  ],
  work: [
    "work",
    "computer",
    "study",
    "idea",
    "deadline",
    "money",
    "book",
    "music",
    "film",
    "games",
    "art",
    "exercise",
  ],
  outings: [
    "walk",
    "bike",
    "hike",
    "beach",
    "sport",
    "train",
    "car",
    "plane",
    "shopping",
    "birthday",
    "gift",
    "party",
  ],
} as const;

const SHEET_ORDER: SheetId[] = ["feelings", "weather", "people", "home", "work", "outings"];

type SheetId = keyof typeof IDS;
export type StickerId = (typeof IDS)[SheetId][number];
export type Sticker = { id: string; emojiOrAsset: string; labelKey: string };
export type Sheet = { id: SheetId; stickers: Sticker[] };

export const SHEETS: Sheet[] = SHEET_ORDER.map((id) => ({ id, stickers: IDS[id].map(toSticker) }));

const BY_ID = new Map(
  SHEETS.flatMap((sheet) => sheet.stickers).map((sticker) => [sticker.id, sticker]),
);

export function findSticker(id: string): Sticker | undefined {
  return BY_ID.get(id);
}

function toSticker(id: StickerId): Sticker {
  return { id, emojiOrAsset: `assets/stickers/${id}.svg`, labelKey: `stickerNames.${id}` };
}
