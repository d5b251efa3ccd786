import { optimize, type CustomPlugin, type XastElement } from "svgo";

import type { StickerLayer } from "@/lib/stickers/layers";

import { MAX_LAYERS, PALETTE, ROOT_ATTRIBUTES } from "./recipe";

type Attributes = Record<string, string>;

const SHARED = ["fill", "stroke", "stroke-width", "transform"];
const COLOURS = new Set(["none", ...Object.values(PALETTE)]);
const ELEMENTS = new Map([
  ["g", []],
  ["path", ["d"]],
  ["circle", ["cx", "cy", "r"]],
  ["ellipse", ["cx", "cy", "rx", "ry"]],
  ["rect", ["x", "y", "width", "height", "rx"]],
]);

/** Turns a source drawing into plain paths, or throws if it breaks the recipe. */
export function flatten(svg: string): StickerLayer[] {
  const layers: StickerLayer[] = [];
  optimize(svg, {
    floatPrecision: 2,
    plugins: [
      onRoot("ungroup", (root) => {
        checkRoot(root);
        const { fill, stroke, "stroke-width": width } = ROOT_ATTRIBUTES;
        root.children = shapesOf(root, { fill, stroke, "stroke-width": width });
      }),
      { name: "convertShapeToPath", params: { convertArcs: true } },
      "convertPathData",
      "mergePaths",
      onRoot("collect", (root) => layers.push(...elementsOf(root).map(toLayer))),
    ],
  });
  if (layers.length === 0) throw new Error("the drawing is empty");
  if (layers.length > MAX_LAYERS) {
    throw new Error(`it has ${layers.length} layers; simplify it to ${MAX_LAYERS} or fewer`);
  }
  return layers;
}

function onRoot(name: string, visit: (root: XastElement) => void): CustomPlugin {
  return {
    name,
    fn: () => ({
      element: {
        enter(node, parent) {
          if (parent.type === "root") visit(node);
        },
      },
    }),
  };
}

function elementsOf(parent: XastElement): XastElement[] {
  return parent.children.filter((child) => child.type === "element");
}

function shapesOf(parent: XastElement, inherited: Attributes): XastElement[] {
  return elementsOf(parent).flatMap((element) => {
    checkElement(element);
    const attributes = { ...inherited, ...element.attributes };
    if (inherited.transform && element.attributes.transform) {
      attributes.transform = `${inherited.transform} ${element.attributes.transform}`;
    }
    if (element.name === "g") return shapesOf(element, attributes);
    return element.name === "rect" && attributes.rx
      ? roundedRectToPath({ ...element, attributes })
      : { ...element, attributes };
  });
}

// svgo converts only rectangles with square corners.
function roundedRectToPath(element: XastElement): XastElement {
  const { x = "0", y = "0", width, height, rx, ...paint } = element.attributes;
  const r = Math.min(Number(rx), Number(width) / 2, Number(height) / 2);
  const across = Number(width) - 2 * r;
  const down = Number(height) - 2 * r;
  const arc = `a${r} ${r} 0 0 1`;
  const d =
    `M${Number(x) + r} ${y}h${across}${arc} ${r} ${r}v${down}${arc} ${-r} ${r}` +
    `h${-across}${arc} ${-r} ${-r}v${-down}${arc} ${r} ${-r}z`;
  return { ...element, name: "path", attributes: { ...paint, d } };
}

function checkRoot({ attributes }: XastElement) {
  for (const [name, value] of Object.entries(ROOT_ATTRIBUTES)) {
    if (attributes[name] !== value) throw new Error(`<svg> needs ${name}="${value}"`);
  }
  const extra = Object.keys(attributes).find((name) => !(name in ROOT_ATTRIBUTES));
  if (extra) throw new Error(`<svg> may not have "${extra}"`);
}

function checkElement({ name, attributes }: XastElement) {
  const geometry = ELEMENTS.get(name);
  if (!geometry) {
    throw new Error(`<${name}> is not allowed; use ${[...ELEMENTS.keys()].join(", ")}`);
  }
  for (const [key, value] of Object.entries(attributes)) {
    if (![...SHARED, ...geometry].includes(key)) throw new Error(`<${name}> may not have "${key}"`);
    if ((key === "fill" || key === "stroke") && !COLOURS.has(value)) {
      throw new Error(`${value} is not in the palette`);
    }
  }
}

function toLayer({ name, attributes }: XastElement): StickerLayer {
  const { d, fill = "none", stroke = "none", transform } = attributes;
  if (!d) throw new Error(`a <${name}> has no outline that can become a path`);
  if (transform) throw new Error(`"${transform}" would distort the outline; scale evenly`);
  const strokeWidth = stroke === "none" ? 0 : Number(attributes["stroke-width"]);
  if (Number.isNaN(strokeWidth)) throw new Error("stroke-width must be a plain number");
  return { d, fill, stroke, strokeWidth };
}
