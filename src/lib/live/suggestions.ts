import { useEffect } from "react";

import { createCell } from "../cell";
import type { Language } from "../i18n/languages";
import { runInSlices } from "../search/slices";
import { habitsBefore, loadHabits } from "../suggestions/habits";
import { loadLexicon } from "../suggestions/lexicon";
import { offersFor, readBody, readLine } from "../suggestions/offers";
import { useCell } from "./hooks";
import { now } from "./now";
import { store } from "./services";

// Late enough to leave the launch alone, and early enough to be done before most first words.
const UNHURRIED_MS = 1000;
const SAMPLE = "Not a sunny day, but a good walk with Pip.";

const loaded = createCell<Language | undefined>(undefined);

/**
 * Whether there is text to read and the words to read it with. They load in slices: at once when
 * they are needed, and otherwise a little after the screen has opened.
 */
export function useCanRead(language: Language, hasText: boolean): boolean {
  useEffect(() => {
    if (hasText) return load(language);
    let stop: (() => void) | undefined;
    const timer = setTimeout(() => (stop = load(language)), UNHURRIED_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [language, hasText]);
  return useCell(loaded, (ready) => hasText && ready === language);
}

function load(language: Language): (() => void) | undefined {
  if (loaded.get() === language) return undefined;
  return runInSlices(steps(language), (isDone) => {
    if (isDone) loaded.set(language);
  });
}

function* steps(language: Language): Generator<void> {
  yield* loadLexicon(language);
  yield* loadLexicon("en");
  yield* loadHabits(store.get().data.entries);
  // The first reading loads the modules and compiles the patterns, which the first key would wait for.
  const cues = [...readLine(SAMPLE, language), ...readBody(SAMPLE, language)];
  yield;
  offersFor(cues, habitsBefore(now.get().date, store.get().data.entries, language)(SAMPLE, ""), []);
}
