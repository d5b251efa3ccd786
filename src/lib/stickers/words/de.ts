import type { Vocabulary } from "./types";

export const de: Vocabulary = {
  stickers: {
    happy: ["Glücklich", "glücklich"],
    calm: ["Ruhig", "ruhig"],
    love: ["Liebe", "liebe"],
    sad: ["Traurig", "traurig"],
    sun: ["Sonne", "sonne"],
    rain: ["Regen", "regen"],
    moon: ["Mond", "mond"],
    cat: ["Katze", "katze"],
    tea: ["Tee", "tee"],
    plant: ["Pflanze", "pflanze"],
    book: ["Buch", "buch"],
    walk: ["Spaziergang", "spaziergang"],
  },
  endings: [],
  ignored: "",
};
