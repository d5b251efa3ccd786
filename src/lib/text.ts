import { splitGraphemes } from "unicode-segmenter/grapheme";

export const LINE_LIMIT = 200;
export const BODY_LIMIT = 100_000;
export const NOTE_LIMIT = 20_000;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** How many code points too long a text is once trimmed: the one rule for every length limit. */
export function excess(text: string, limit: number): number {
  if (text.length <= limit) return 0;
  return Math.max(0, text.trim().replace(SURROGATE_PAIR, "_").length - limit);
}

/** The first characters as a reader counts them, with an ellipsis if more follows. */
export function excerpt(text: string, length: number): string {
  if (text.length <= length) return text;
  let kept = "";
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (count++ === length) return `${kept.trimEnd()}…`;
    kept += character;
  }
  return text;
}
