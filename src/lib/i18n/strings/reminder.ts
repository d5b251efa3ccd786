import { defineStrings } from "../define";

export const reminder = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
