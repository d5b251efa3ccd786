import { defineStrings } from "../define";

export const widgets = defineStrings({ en: {}, es: {}, de: {}, fr: {}, ja: {} });
