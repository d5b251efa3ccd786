export const BOX = 64;
export const INK = "#3b302a";
export const MAX_LAYERS = 10;

export const PALETTE = {
  ink: INK,
  white: "#ffffff",
  cream: "#fff0d1",
  yellow: "#ffd25e",
  orange: "#f8a04a",
  red: "#ec6556",
  pink: "#f9b0b0",
  lilac: "#c8b4ee",
  violet: "#8f7fd0",
  sky: "#b7def5",
  blue: "#62a6e0",
  mint: "#a6e0c8",
  green: "#74bb72",
  tan: "#e5b581",
  brown: "#a86f4a",
  grey: "#c4c7d1",
};

export const ROOT_ATTRIBUTES = {
  xmlns: "http://www.w3.org/2000/svg",
  viewBox: `0 0 ${BOX} ${BOX}`,
  fill: "none",
  stroke: INK,
  "stroke-width": "2.5",
  "stroke-linecap": "round",
  "stroke-linejoin": "round",
};
