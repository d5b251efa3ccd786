import { defineStrings } from "../define";

export const calendar = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
