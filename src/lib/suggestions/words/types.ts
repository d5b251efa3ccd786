import type { StickerId } from "@/lib/stickers/catalogue";

/**
 * One language's words. Each list is a string of terms, parted by commas. In a term, `a|b` is
 * either word, `stem*` and `*ending` are parts of a word, `~` skips up to three words, `#` is a
 * number, `$` is the end of a clause, and `@dear` or `@not` is any word of that list. A Japanese
 * term has a space between its words. Terms are in lower case, and "didn't" is written `didnt`.
 */
export type Vocabulary = {
  /** What suggests each sticker. `!` marks a term that decides the day, and `?` a mere hint. */
  stickers: Record<StickerId, string>;
  /** Words that only the picker's search finds: kana readings, and those too vague to suggest. */
  searchOnly: Partial<Record<StickerId, string>>;
  /** Idioms and lookalikes. They suggest nothing, and hide the shorter terms inside them. */
  ignored: string;
  /** The people and pets whom one can lose or miss. */
  dear: string;
  /** The plain words for "not". */
  not: string;
  /** What denies the term after it: "never", but also "pretended to be". */
  negators: string;
  /** What denies the term before it, and how many words may lie between the two. */
  negatorsAfter?: { terms: string; reach: number };
  /** "But": what came before it matters less. */
  contrasts: string;
  /** "Although": the rest of its clause matters less. */
  concessions: string;
  /** "And": a negator does not reach across it. */
  joins: string;
  /** Inflections of words of four letters or more. `ies>y` reads "babies" as "baby". */
  endings: string;
  /** Whether words join without a space, so that a topic can be the first or last part of one. */
  hasCompounds?: boolean;
  /** Everyday words. They are never learned, and never read as a form of another word. */
  common: string;
};
