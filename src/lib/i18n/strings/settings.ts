import { defineStrings } from "../define";

export const settings = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
