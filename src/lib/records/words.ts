import { UNSPACED } from "../text";

// Scripts without spaces count by character, as emoji do. Punctuation is not a word.
const WORD = new RegExp(
  String.raw`[${UNSPACED}]|(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}])+|\p{S}`,
  "gu",
);

/** Whether `before` has a word that `after` lacks, or has less often. Adding or moving loses none. */
export function losesWords(before: readonly string[], after: readonly string[]): boolean {
  const unmatched = [...after];
  const changed = before.filter((text) => {
    const index = unmatched.indexOf(text);
    if (index >= 0) unmatched.splice(index, 1);
    return index < 0;
  });
  const wanted = changed.flatMap(wordsOf);
  if (wanted.length === 0) return false;

  const counts = new Map<string, number>();
  for (const word of unmatched.flatMap(wordsOf)) counts.set(word, (counts.get(word) ?? 0) + 1);
  return wanted.some((word) => {
    const count = counts.get(word) ?? 0;
    counts.set(word, count - 1);
    return count === 0;
  });
}

// A text of nothing but punctuation, such as ":-(", is a word of its own.
function wordsOf(text: string): string[] {
  return text.match(WORD) ?? text.match(/\S+/g) ?? [];
}
