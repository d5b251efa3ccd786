import { defineStrings } from "../define";

export const lock = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
