import type { Vocabulary } from "./types";

export const en: Vocabulary = {
  stickers: {
    happy: ["Happy", "happy"],
    calm: ["Calm", "calm"],
    love: ["Love", "love"],
    sad: ["Sad", "sad"],
    sun: ["Sun", "sun"],
    rain: ["Rain", "rain, rainy"],
    moon: ["Moon", "moon"],
    cat: ["Cat", "cat"],
    tea: ["Tea", "tea"],
    plant: ["Plant", "plant"],
    book: ["Book", "book"],
    walk: ["Walk", "walk"],
  },
  endings: [],
  ignored: "",
};
