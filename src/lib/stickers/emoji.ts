import { isEmojiPresentation, isExtendedPictographic } from "unicode-segmenter/emoji";
import { splitGraphemes } from "unicode-segmenter/grapheme";

const PREFIX = "emoji:";
const AS_EMOJI = "\ufe0f";
// The longest standard sequence, a kiss with two skin tones, has 15 UTF-16 units.
const LONGEST = 24;
// Below this lie ©, ™ and the arrows, which are punctuation unless marked as emoji.
const FIRST_SYMBOL = 0x2600;

// Most text has none of these, and is then not split into graphemes on every keystroke.
const MAY_HOLD_EMOJI = /[\u20e3\u231a-\u2b55\ud83c-\ud83e]|\ufe0f/;
const FLAG = /^[\u{1f1e6}-\u{1f1ff}]{2}$/u;
const KEYCAP = /^[#*\d]\ufe0f?\u20e3$/;
const SKIN_TONE = /^[\u{1f3fb}-\u{1f3ff}]/u;
// What may follow a pictograph: a skin tone, or the tag letters of a regional flag.
const SUFFIX = /^(?:[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]*)$/u;

/** The sticker id of each distinct emoji in a text, in order of appearance. */
export function emojiStickersIn(text: string): string[] {
  if (!MAY_HOLD_EMOJI.test(text)) return [];
  const ids = new Set<string>();
  for (const grapheme of splitGraphemes(text)) {
    const emoji = qualified(grapheme);
    if (emoji !== undefined) ids.add(PREFIX + emoji);
  }
  return [...ids];
}

/** The emoji of an id that is `emoji:` and exactly one emoji. */
export function emojiOf(id: string): string | undefined {
  return id.startsWith(PREFIX) ? qualified(id.slice(PREFIX.length)) : undefined;
}

/**
 * An emoji in Unicode's fully-qualified spelling, or nothing if the text is not one emoji.
 * Keyboards differ in where they put U+FE0F, and one picture must be one sticker.
 */
function qualified(text: string): string | undefined {
  if (text.length > LONGEST || !MAY_HOLD_EMOJI.test(text)) return undefined;
  if (FLAG.test(text)) return text;
  if (KEYCAP.test(text)) return `${text[0]}${AS_EMOJI}\u20e3`;
  const parts = text.split("\u200d").map((part) => qualifiedPictograph(part, text));
  return parts.includes(undefined) ? undefined : parts.join("\u200d");
}

function qualifiedPictograph(part: string, whole: string): string | undefined {
  const [base = "", ...rest] = part.replaceAll(AS_EMOJI, "");
  const code = base.codePointAt(0) ?? 0;
  const suffix = rest.join("");
  if (!isExtendedPictographic(code) || !SUFFIX.test(suffix)) return undefined;
  if (isEmojiPresentation(code) || SKIN_TONE.test(suffix)) return base + suffix;
  return code < FIRST_SYMBOL && whole === base ? undefined : base + AS_EMOJI + suffix;
}
