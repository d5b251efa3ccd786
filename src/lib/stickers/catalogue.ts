// Ids are stored in diaries and backups: add to them, but never rename or remove one.
const IDS = {
  feelings: ["happy", "calm", "love", "sad"],
  weather: ["sun", "rain", "moon"],
  people: ["cat"],
  home: ["tea", "plant"],
  work: ["book"],
  outings: ["walk"],
} as const;

const SHEET_ORDER: SheetId[] = ["feelings", "weather", "people", "home", "work", "outings"];

export type SheetId = keyof typeof IDS;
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
