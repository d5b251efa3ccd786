import { defineStrings } from "../define";

export const day = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
