import { fold } from "@/lib/fold";
import type { Language } from "@/lib/i18n/languages";

import { splitWords, VOCABULARIES } from "./vocabulary";

type Lexicon = {
  ids: Map<string, string>;
  ignored: Set<string>;
  /** The most tokens in any term that starts with a given token. */
  reach: Map<string, number>;
};

// A token is a Latin word or, since Japanese has no spaces, any other single character.
// Spaces, apostrophes and hyphens are dropped, except for a space that ends a Japanese word.
const TOKEN = /[a-zß-öø-ž]+|[^\s'’-]|(?<=[\u3001-\u9fff])\s/g;
const KANJI = /^[々\u4e00-\u9fff]$/;
const KATAKANA = /^[ァ-ヶー]$/;
const SHORTEST_STEM = 4;
const LONGEST_LOOSE_KATAKANA = 3;

const lexicons = new Map<Language, Lexicon>();

/** The sticker of every known term in a text. At each place the longest term wins. */
export function idsInText(text: string, language: Language): string[] {
  const { ids, ignored, reach } = lexiconFor(language);
  const written = tokenise(text);
  const folded = written.map(foldToken);
  const found: string[] = [];
  let previousEnd = 0;

  for (let start = 0; start < folded.length; start = Math.max(start + 1, previousEnd)) {
    const furthest = Math.min(start + (reach.get(folded[start] ?? "") ?? 0), folded.length);
    for (let end = furthest; end > start; end--) {
      if (!ignored.has(written.slice(start, end).join(" "))) {
        const term = folded.slice(start, end);
        const id = ids.get(term.join(" "));
        const before = start === previousEnd ? undefined : folded[start - 1];
        if (!id || isPartOfLongerWord(term, before, folded[end])) continue;
        found.push(id);
      }
      previousEnd = end;
      break;
    }
  }
  return found;
}

// 本 is a book, but not in 本当; パン is bread, but not in パンダ.
function isPartOfLongerWord(term: string[], before = "", after = ""): boolean {
  if (term.length > LONGEST_LOOSE_KATAKANA) return false;
  const script = term.length === 1 ? KANJI : KATAKANA;
  return term.every((token) => script.test(token)) && (script.test(before) || script.test(after));
}

function lexiconFor(language: Language): Lexicon {
  const lexicon = lexicons.get(language) ?? buildLexicon(language);
  lexicons.set(language, lexicon);
  return lexicon;
}

// Later terms replace earlier ones: the language beats English, and a word beats an inflection.
function buildLexicon(language: Language): Lexicon {
  const lexicon: Lexicon = { ids: new Map(), ignored: new Set(), reach: new Map() };
  function noteReach([first = "", ...rest]: string[]) {
    lexicon.reach.set(first, Math.max(lexicon.reach.get(first) ?? 0, rest.length + 1));
  }
  function add(tokens: string[], id: string) {
    lexicon.ids.set(tokens.join(" "), id);
    noteReach(tokens);
  }

  for (const source of new Set<Language>(["en", language])) {
    const { stickers, endings, ignored } = VOCABULARIES[source];
    const terms = Object.entries(stickers).flatMap(([id, [, words]]) =>
      splitWords(fold(words)).map((word) => ({ id, tokens: tokenise(word) })),
    );
    for (const { id, tokens } of terms) {
      const [stem = ""] = tokens;
      if (tokens.length > 1 || stem.length < SHORTEST_STEM) continue;
      for (const ending of endings) add([stem + ending], id);
    }
    for (const { id, tokens } of terms) add(tokens, id);
    for (const tokens of splitWords(ignored).map(tokenise)) {
      lexicon.ignored.add(tokens.join(" "));
      noteReach(tokens.map(foldToken));
    }
  }
  return lexicon;
}

// Accents are kept here, since only they tell "té" from "te" and "thé" from "the".
function tokenise(text: string): string[] {
  return text.normalize("NFKC").toLowerCase().match(TOKEN) ?? [];
}

// Japanese characters are in their folded form already, and there are many of them.
function foldToken(token: string): string {
  return token < "\u3000" ? fold(token) : token;
}
