import Fuse from "fuse.js";

const SHORTEST = 4;
const TWO_SLIPS_FROM = 6;
const MOST = 8;

/** The words that a misspelt one most likely meant. Those a whole slip further off are left out. */
export function nearSpellings(typed: string, words: readonly string[]): string[] {
  if (typed.length < SHORTEST) return [];
  const slips = typed.length < TWO_SLIPS_FROM ? 1 : 2;
  const letters = [...typed];

  // Each letter that a word lacks costs a slip, which spares Fuse most of the words.
  const candidates = words.filter(
    (word) => Math.abs(word.length - typed.length) <= slips && lacksAtMost(word, letters, slips),
  );

  // To Fuse two swapped letters are two slips, but it is the commonest single one.
  const swapped = swapsOf(typed).filter((word) => candidates.includes(word));
  if (swapped.length > 0) return swapped;

  const fuse = new Fuse(candidates, {
    isCaseSensitive: true,
    ignoreLocation: true,
    includeScore: true,
    threshold: (slips + 0.5) / typed.length,
  });
  // Fuse also matches part of a word, so a difference in length counts against it.
  const ranked = fuse
    .search(typed)
    .map(({ item: word, score = 0 }) => ({
      word,
      cost: Math.round(score * typed.length) + Math.abs(word.length - typed.length) / 2,
    }))
    .sort((one, other) => one.cost - other.cost);
  const best = ranked[0]?.cost ?? 0;
  return ranked
    .filter(({ cost }) => cost < best + 1)
    .slice(0, MOST)
    .map(({ word }) => word);
}

function lacksAtMost(word: string, letters: readonly string[], most: number): boolean {
  let lacking = 0;
  return letters.every((letter) => word.includes(letter) || ++lacking <= most);
}

function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
