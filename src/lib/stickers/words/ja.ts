import type { Vocabulary } from "./types";

export const ja: Vocabulary = {
  stickers: {
    happy: ["うれしい", "うれしい"],
    calm: ["穏やか", "穏やか"],
    love: ["大好き", "大好き"],
    sad: ["悲しい", "悲しい"],
    sun: ["晴れ", "晴れ"],
    rain: ["雨", "雨"],
    moon: ["月夜", "月夜"],
    cat: ["猫", "猫"],
    tea: ["お茶", "お茶"],
    plant: ["植物", "植物"],
    book: ["読書", "読書"],
    walk: ["散歩", "散歩"],
  },
  endings: [],
  ignored: "",
};
