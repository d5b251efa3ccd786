import { Resvg } from "@resvg/resvg-js";

import { layersMarkup, STICKER_BOX, withDieCut, type Drawing } from "@/lib/stickers/layers";

const COLUMNS = 12;
const WIDTH = 1344;
const GUTTER = 24;
const LIGHT = "#faf8f5";
const DARK = "#171412";
const SEPIA = "#f3e9d6";

/** Every sticker without labels: large on the light page, then at 28 points on each theme. */
export function contactSheet(drawings: Drawing[]): Buffer {
  const large = panel(drawings, { page: LIGHT, width: WIDTH, size: 96 });
  const small = [LIGHT, DARK, SEPIA].map((page, index) => {
    const { markup, height } = panel(drawings, { page, width: WIDTH / 3, size: 28 });
    const place = `translate(${(index * WIDTH) / 3} ${large.height})`;
    return { markup: `<g transform="${place}">${markup}</g>`, height };
  });
  const height = large.height + Math.max(...small.map((part) => part.height));
  const body = [large, ...small].map((part) => part.markup).join("");
  return new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}">${body}</svg>`,
    { font: { loadSystemFonts: false } },
  )
    .render()
    .asPng();
}

function panel(
  drawings: Drawing[],
  { page, width, size }: { page: string; width: number; size: number },
) {
  const cell = Math.floor((width - GUTTER) / COLUMNS);
  const inset = Math.round((width - cell * COLUMNS + cell - size) / 2);
  const height = Math.ceil(drawings.length / COLUMNS) * cell + size - cell + 2 * inset;
  const stickers = drawings.map((drawing, index) => {
    const x = inset + (index % COLUMNS) * cell;
    const y = inset + Math.floor(index / COLUMNS) * cell;
    const place = `translate(${x} ${y}) scale(${size / STICKER_BOX})`;
    return `<g transform="${place}">${layersMarkup(withDieCut(drawing))}</g>`;
  });
  const markup = `<rect width="${width}" height="${height}" fill="${page}"/>${stickers.join("")}`;
  return { markup, height };
}
