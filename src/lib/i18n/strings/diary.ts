import { defineStrings } from "../define";

export const diary = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
