import type { Translate } from "../i18n/translate";
import type { Scale, Step } from "../records/entry";

/** "Mood 4 of 5". */
export function spokenStep(t: Translate, scale: Scale, step: Step): string {
  return t("scales.step", { scale: t(`scales.${scale}`), step });
}

/** "Good". */
export function stepWord(t: Translate, scale: Scale, step: Step): string {
  return t(`scales.${scale}${step}`);
}
