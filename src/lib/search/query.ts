import { fold } from "../fold";

/** In code points. A longer query is refused. */
export const QUERY_LIMIT = 200;

const QUOTES = `"“”„‟«»‹›「」『』〝〞〟《》`;
const PHRASE = `[${QUOTES}]([^${QUOTES}]*)[${QUOTES}]?`;
// An apostrophe opens a phrase only before a word, and only if another closes it.
const SINGLY_QUOTED = String.raw`(?<!\S)['‚](\S.*?)'(?![^\s.,;:!?])`;
const WORD = String.raw`(?:\d,\d|[^\s,、。${QUOTES}])+`;
const TERM = new RegExp(`${PHRASE}|${SINGLY_QUOTED}|${WORD}`, "g");
const OUTER_PUNCTUATION = /^[¿¡]+|[.,;:!?、。،؟]+$/g;

/** The folded words and quoted phrases of a query, each of which must match. */
export function termsOf(query: string): string[] {
  const folded = fold(query).replace(/\s+/g, " ").trim();
  const terms = [...folded.matchAll(TERM)]
    .map(([word, phrase, quoted]) => (phrase ?? quoted ?? word).trim())
    .map((term) => term.replace(OUTER_PUNCTUATION, "").trim())
    .filter((term) => term !== "");
  // Punctuation alone is looked for as it stands.
  return terms.length === 0 && folded !== "" ? [folded] : [...new Set(terms)];
}
