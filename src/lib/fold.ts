const NON_ASCII = /[\u0080-\uffff]/;
const LATIN_ACCENTS = /([a-z])[\u0300-\u036f]+/g;

// Letters and marks that Unicode does not decompose.
const SPELLINGS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  ʼ: "'",
};
const RESPELT = new RegExp(`[${Object.keys(SPELLINGS).join("")}]`, "g");

/**
 * The form in which text is compared: without case, width, Latin accents or curly apostrophes.
 * Japanese voicing marks are kept. The result may differ in length from the text.
 */
export function fold(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(RESPELT, respell)
    .replace(LATIN_ACCENTS, "$1")
    .normalize("NFC");
}

function respell(letter: string): string {
  return SPELLINGS[letter] ?? letter;
}
