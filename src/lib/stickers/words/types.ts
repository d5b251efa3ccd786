import type { StickerId } from "../catalogue";

/** Each list is one string, separated by commas. An item may be a phrase. */
export type Vocabulary = {
  /**
   * `words` suggest the sticker when they are written in an entry. The name and `searchOnly` (words
   * too ambiguous for that, and kana readings) only find it in the picker.
   */
  stickers: Partial<Record<StickerId, [name: string, words: string, searchOnly?: string]>>;
  /** Inflections that may follow any word of four letters or more. */
  endings: string[];
  /** Lookalikes that suggest nothing, in lower case and with their exact accents. */
  ignored: string;
};
