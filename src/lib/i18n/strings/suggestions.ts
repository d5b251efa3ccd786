import { defineStrings } from "../define";

export const suggestions = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
