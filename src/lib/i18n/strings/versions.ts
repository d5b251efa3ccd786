import { defineStrings } from "../define";

export const versions = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
