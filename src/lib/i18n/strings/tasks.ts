import { defineStrings } from "../define";

export const tasks = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
