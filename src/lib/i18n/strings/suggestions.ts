import { defineStrings } from "../define";

export const suggestions = defineStrings({
  en: { fromWords: "From your words" },
  es: { fromWords: "Según tus palabras" },
  de: { fromWords: "Passend zu deinen Worten" },
  fr: { fromWords: "D’après vos mots" },
  ja: { fromWords: "書いた内容から" },
});
