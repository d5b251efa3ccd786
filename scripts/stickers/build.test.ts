import { describe, expect, test } from "bun:test";

import generated from "@/lib/stickers/art.generated.json";

import { dieCut } from "./die-cut";
import { flatten } from "./flatten";
import { INK, PALETTE, ROOT_ATTRIBUTES } from "./recipe";
import { readSources } from "./sources";

function drawing(shapes: string): string {
  const attributes = Object.entries(ROOT_ATTRIBUTES).map(([name, value]) => `${name}="${value}"`);
  return `<svg ${attributes.join(" ")}>${shapes}</svg>`;
}

// The edge follows from the layers. It is not compared, as rasterising may differ between CPUs.
test("the generated art matches the drawings (if not, run `npm run stickers`)", () => {
  expect(Object.entries(generated).map(([id, { layers }]) => ({ id, layers }))).toEqual(
    readSources().map(({ id, svg }) => ({ id, layers: flatten(svg) })),
  );
});

describe("flattening", () => {
  test("a group's paint and nested transforms end up in the path", () => {
    const shapes = `<g transform="translate(10 20)" fill="${PALETTE.red}">
      <path transform="scale(2)" d="M1 1h5v5z"/></g>`;
    expect(flatten(drawing(shapes))).toEqual([
      { d: "M12 22h10v10z", fill: PALETTE.red, stroke: INK, strokeWidth: 5 },
    ]);
  });

  test.each([
    ["<text>Hi</text>", "<text> is not allowed"],
    ["<linearGradient/>", "<linearGradient> is not allowed"],
    ['<circle r="9" fill="#123456"/>', "#123456 is not in the palette"],
    ['<circle r="9" opacity=".5"/>', 'may not have "opacity"'],
    ['<circle r="9" transform="scale(1 2)"/>', "would distort the outline"],
    ["", "the drawing is empty"],
    [
      Object.values(PALETTE)
        .map((fill) => `<circle r="9" fill="${fill}"/>`)
        .join(""),
      "simplify it",
    ],
  ])("it rejects a drawing that breaks the recipe (%#)", (shapes, message) => {
    expect(() => flatten(drawing(shapes))).toThrow(message);
  });

  test("it rejects another view box", () => {
    expect(() => flatten(drawing("").replace("64 64", "24 24"))).toThrow('viewBox="0 0 64 64"');
  });
});

describe("the die cut", () => {
  function cut(shapes: string) {
    return dieCut(flatten(drawing(shapes)));
  }

  test("a ring is cut as one disc, 5 units outside its line", () => {
    const edge = cut('<circle cx="32" cy="32" r="20"/>');
    const curves = [...edge.matchAll(/[Q ][\d.]+ [\d.]+ ([\d.]+) ([\d.]+)/g)];
    expect(edge).toMatch(/^M[^M]+z$/);
    expect(curves.length).toBeGreaterThan(3);
    for (const [, x, y] of curves) {
      expect(Math.hypot(Number(x) - 32, Number(y) - 32)).toBeCloseTo(25, 0);
    }
  });

  test("it rejects art whose edge would be clipped", () => {
    expect(() => cut('<circle cx="32" cy="32" r="28"/>')).toThrow("leaves the box");
  });

  test("it rejects art that would fall apart", () => {
    expect(() => cut('<path d="M10 10h4M50 50h4"/>')).toThrow("cut in pieces");
  });
});
