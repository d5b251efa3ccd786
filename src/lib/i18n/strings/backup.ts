import { defineStrings } from "../define";

export const backup = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
