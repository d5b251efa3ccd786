import { DAY_MS, utcMidnight, type Day } from "../dates";
import generated from "./art.generated.json";
import { layersMarkup, STICKER_BOX, withDieCut, type StickerLayer } from "./layers";

export { STICKER_BOX };

const LAYERS = new Map(Object.entries(generated).map(([id, drawing]) => [id, withDieCut(drawing)]));

// A blank sticker with a lifted corner, for an id from a newer version of the app.
const PLACEHOLDER = withDieCut({
  edge: "M32 6a26 26 0 0 0 0 52q4 0 7-3l16-16q3-3 3-7A26 26 0 0 0 32 6z",
  layers: [
    { d: "M32 53a21 21 0 1 1 21-21q0 2-2 4L36 51q-2 2-4 2z", fill: "#c4c7d1" },
    { d: "M34 52.5C33 41 41 33 52.5 34z", fill: "#ffffff" },
  ].map((shape) => ({ ...shape, stroke: "#3b302a", strokeWidth: 2.5 })),
});

/** The paths of a sticker from bottom to top, die-cut edge included. */
export function stickerLayers(id: string): StickerLayer[] {
  return LAYERS.get(id) ?? PLACEHOLDER;
}

export function stickerSvg(id: string): string {
  const size = `width="${STICKER_BOX}" height="${STICKER_BOX}"`;
  const viewBox = `viewBox="0 0 ${STICKER_BOX} ${STICKER_BOX}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} ${viewBox}>${layersMarkup(stickerLayers(id))}</svg>`;
}

/**
 * Degrees from -6 to 6. Stepping by 5 through the 13 angles keeps a day at
 * least 4° from the days beside, above and below it in a month grid.
 */
export function stickerTilt(date: Day): number {
  const day = utcMidnight(date) / DAY_MS;
  return ((((day * 5) % 13) + 13) % 13) - 6;
}
