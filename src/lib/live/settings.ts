import { translatorFor, type Translate } from "../i18n/translate";
import type { Settings } from "../records/settings";
import { ok } from "../result";
import { store } from "./services";

export function changeSettings(changes: Partial<Settings>) {
  return store.update((next) => {
    Object.assign(next.settings, changes);
    return ok(undefined);
  });
}

/** For words that follow a change which may have brought another language with it. */
export function presentTranslator(): Translate {
  return translatorFor(store.get().data.settings.language);
}
