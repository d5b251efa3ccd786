import { fold } from "../fold";
import { textsOf, type Entry } from "../records/entry";
import { wordsOf } from "./words";

export type WordIndex = ReturnType<typeof createWordIndex>;

/**
 * Each entry's folded text, and the entries that hold each word. Entries are immutable, so one is
 * read once, and a save only adds its new entry and drops the old.
 */
export function createWordIndex() {
  const texts = new Map<Entry, string>();
  const holders = new Map<string, Entry[]>();
  // The words on lines of one text, which a single native call can search. A change voids it.
  let vocabulary: string | undefined;
  const toPrune = new Set<string>();

  function add(entry: Entry): void {
    const text = fold(textsOf(entry).join("\n"));
    texts.set(entry, text);
    for (const word of new Set(wordsOf(text))) {
      const entries = holders.get(word);
      if (entries) entries.push(entry);
      else {
        holders.set(word, [entry]);
        vocabulary = undefined;
      }
    }
  }

  function prune(word: string): void {
    const kept = holders.get(word)?.filter((entry) => texts.has(entry)) ?? [];
    if (kept.length > 0) holders.set(word, kept);
    else holders.delete(word);
    toPrune.delete(word);
    vocabulary = undefined;
  }

  function unread(entries: readonly Entry[]): Entry[] {
    return entries.filter((entry) => !texts.has(entry));
  }

  // A run of letters can only lie inside one word, so the distinct words say where to look.
  function holdersOf(letters: string): Set<Entry> {
    const found = new Set<Entry>();
    vocabulary ??= `${[...holders.keys()].join("\n")}\n`;
    for (let at = vocabulary.indexOf(letters); at >= 0;) {
      const end = vocabulary.indexOf("\n", at);
      const word = vocabulary.slice(vocabulary.lastIndexOf("\n", at) + 1, end);
      holders.get(word)?.forEach(found.add, found);
      at = vocabulary.indexOf(letters, end);
    }
    return found;
  }

  function containing(term: string): Set<Entry> {
    const [letters] = wordsOf(term);
    if (letters === term) return holdersOf(letters);
    const likely = letters === undefined ? texts.keys() : holdersOf(letters);
    return new Set([...likely].filter((entry) => texts.get(entry)?.includes(term)));
  }

  return {
    unread,

    words(): string[] {
      return [...holders.keys()];
    },

    /** Reads at once those of the entries that are new to it. */
    read(entries: readonly Entry[]): void {
      unread(entries).forEach(add);
    },

    /** Comes to hold these entries and no others, in small steps that may be abandoned. */
    *follow(entries: readonly Entry[]): Generator<void> {
      for (const entry of entries) {
        if (texts.has(entry)) continue;
        add(entry);
        yield;
      }
      const present = new Set(entries);
      for (const [entry, text] of texts) {
        if (present.has(entry)) continue;
        texts.delete(entry);
        for (const word of wordsOf(text)) toPrune.add(word);
        yield;
      }
      for (const word of toPrune) {
        prune(word);
        yield;
      }
    },

    /** The entries that have one of these folded terms anywhere in their text. */
    containingAny([term = "", ...others]: readonly string[]): Set<Entry> {
      const found = containing(term);
      for (const other of others) containing(other).forEach(found.add, found);
      return found;
    },
  };
}
