import { defineStrings } from "../define";

export const month = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
