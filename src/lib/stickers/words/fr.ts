import type { Vocabulary } from "./types";

export const fr: Vocabulary = {
  stickers: {
    happy: ["Joie", "joie"],
    calm: ["Calme", "calme"],
    love: ["Amour", "amour"],
    sad: ["Triste", "triste"],
    sun: ["Soleil", "soleil"],
    rain: ["Pluie", "pluie"],
    moon: ["Lune", "lune"],
    cat: ["Chat", "chat"],
    tea: ["Thé", "thé"],
    plant: ["Plante", "plante"],
    book: ["Livre", "livre"],
    walk: ["Balade", "balade"],
  },
  endings: [],
  ignored: "",
};
