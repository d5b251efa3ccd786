import { Resvg } from "@resvg/resvg-js";

import { layersMarkup, RIM_WIDTH, type StickerLayer } from "@/lib/stickers/layers";

import { BOX } from "./recipe";
import { smoothPath, traceOutlines, type Point } from "./trace";

const MARGIN = 3.75;
// The radius of the tightest inward turn that the cutter makes.
const BLADE = 5;
const PADDING = 16;
const PIXELS_PER_UNIT = 8;
const SIZE = (BOX + 2 * PADDING) * PIXELS_PER_UNIT;

/**
 * The outline of the white backing, as one closed path. The drawing is grown too far and shrunk
 * back, which bridges gaps, fills holes and rounds inward corners as a real cut does.
 */
export function dieCut(layers: StickerLayer[]): string {
  const grown = onlyOutline(
    layers.map((layer) => ({
      d: layer.d,
      fill: layer.fill === "none" ? "none" : "#fff",
      stroke: "#fff",
      strokeWidth: layer.strokeWidth + 2 * (MARGIN + BLADE),
    })),
  );
  const edge = onlyOutline([
    { d: `M${grown.join(" ")}z`, fill: "#fff", stroke: "#000", strokeWidth: 2 * BLADE },
  ]);
  const outside = edge.find((point) =>
    point.some((value) => value < RIM_WIDTH / 2 || value > BOX - RIM_WIDTH / 2),
  );
  if (outside) {
    const place = outside.map(Math.round).join(", ");
    throw new Error(`the edge leaves the box near ${place}; keep the art inside 7–57`);
  }
  return smoothPath(edge);
}

function onlyOutline(layers: StickerLayer[]): Point[] {
  const side = BOX + 2 * PADDING;
  const viewBox = `${-PADDING} ${-PADDING} ${side} ${side}`;
  const { pixels } = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layersMarkup(layers)}</svg>`,
    { background: "#000", fitTo: { mode: "width", value: SIZE }, font: { loadSystemFonts: false } },
  ).render();
  const [outline, ...others] = traceOutlines(
    SIZE,
    (x, y) => (pixels[(y * SIZE + x) * 4] ?? 0) > 127,
  );
  if (!outline) throw new Error("nothing is drawn inside the box");
  if (others.length > 0) throw new Error("it would be cut in pieces; move its parts closer");
  return outline.map(([x, y]) => [x / PIXELS_PER_UNIT - PADDING, y / PIXELS_PER_UNIT - PADDING]);
}
