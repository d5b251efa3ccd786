import type { Vocabulary } from "./types";

export const es: Vocabulary = {
  stickers: {
    happy: ["Feliz", "feliz"],
    calm: ["Calma", "calma"],
    love: ["Amor", "amor"],
    sad: ["Triste", "triste"],
    sun: ["Sol", "sol"],
    rain: ["Lluvia", "lluvia"],
    moon: ["Luna", "luna"],
    cat: ["Gato", "gato"],
    tea: ["Té", "té"],
    plant: ["Planta", "planta"],
    book: ["Libro", "libro"],
    walk: ["Paseo", "paseo"],
  },
  endings: [],
  ignored: "",
};
