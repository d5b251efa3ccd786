import { readFileSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import { layersMarkup, withDieCut } from "@/lib/stickers/layers";
import { PALETTES } from "@/lib/theme";

import { dieCut } from "./stickers/die-cut";
import { flatten } from "./stickers/flatten";
import { BOX, INK } from "./stickers/recipe";

const FOLDER = "assets/images";
const MIDDLE = BOX / 2;
const TILT = -6;

const layers = flatten(readFileSync(`${FOLDER}/icon.svg`, "utf8"));
const sticker = layersMarkup(withDieCut({ edge: dieCut(layers), layers }));

// Android tints these by their alpha alone, so the ink is cut out of the fills.
const cutOut = layersMarkup(
  layers.map((layer) => ({ ...layer, fill: maskTone(layer.fill), stroke: maskTone(layer.stroke) })),
);
const stencil = `<mask id="ink">${cutOut}</mask>${square("#ffffff", 'mask="url(#ink)"')}`;

// A launcher may crop an adaptive icon to a circle of 61% of its width.
const PICTURES = [
  { name: "icon", pixels: 1024, markup: square(PALETTES.light.accent) + placed(sticker, 0.8) },
  { name: "adaptive-icon", pixels: 1024, markup: placed(sticker, 0.5) },
  { name: "monochrome-icon", pixels: 1024, markup: placed(stencil, 0.58) },
  { name: "notification-icon", pixels: 96, markup: placed(stencil, 1.15) },
  { name: "splash", pixels: 1024, markup: placed(sticker, 0.95) },
  { name: "favicon", pixels: 96, markup: placed(sticker, 0.95) },
];

for (const { name, pixels, markup } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${BOX} ${BOX}">${markup}</svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: "width", value: pixels } }).render();
  writeFileSync(`${FOLDER}/${name}.png`, picture.asPng());
}
console.log(`Drew ${PICTURES.length} pictures into ${FOLDER}`);

function placed(markup: string, scale: number): string {
  const transform = `translate(${MIDDLE} ${MIDDLE}) rotate(${TILT}) scale(${scale}) translate(${-MIDDLE} ${-MIDDLE})`;
  return `<g transform="${transform}">${markup}</g>`;
}

function square(fill: string, attributes = ""): string {
  return `<rect width="${BOX}" height="${BOX}" fill="${fill}" ${attributes}/>`;
}

function maskTone(colour: string): string {
  if (colour === "none") return colour;
  return colour === INK ? "#000000" : "#ffffff";
}
