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
    if (hasText) return load(language, words(language));
    let stop: (() => void) | undefined;
    const timer = setTimeout(() => (stop = load(language, rehearsal(language))), UNHURRIED_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [language, hasText]);
  return useCell(loaded, (ready) => hasText && ready === language);
}

function load(language: Language, steps: Iterator<void>): (() => void) | undefined {
  if (loaded.get() === language) return undefined;
  return runInSlices(steps, (isDone) => {
    if (isDone) loaded.set(language);
  });
}

function* words(language: Language): Generator<void> {
  yield* loadLexicon(language);
  yield* loadLexicon("en");
  yield* loadHabits(store.get().data.entries);
}

/** A first reading loads modules and compiles patterns, which the first key would else wait for. */
function* rehearsal(language: Language): Generator<void> {
  yield* words(language);
  const cues = [...readLine(SAMPLE, language), ...readBody(SAMPLE, language)];
  yield;
  offersFor(cues, habitsBefore(now.get().date, store.get().data.entries, language)(SAMPLE, ""), []);
}
