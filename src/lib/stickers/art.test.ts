import { expect, test } from "bun:test";

import { badgeSvg, stickerLayers, stickerSvg, stickerTilt } from "./art";
import { SHEETS } from "./catalogue";

const PLACEHOLDER = stickerLayers("unicorn");

test("every sticker has a drawing of its own on one die-cut outline", () => {
  for (const { id } of SHEETS.flatMap((sheet) => sheet.stickers)) {
    const [backing] = stickerLayers(id);
    expect(stickerLayers(id)).not.toEqual(PLACEHOLDER);
    expect(backing?.d).toMatch(/^M[^Mm]+z$/);
    expect(backing?.fill).toBe("#ffffff");
  }
});

test.each(["", "constructor", "__proto__", "emoji:", "emoji:🦔🦔", '"/><script>'])(
  "%p is drawn as the placeholder",
  (id) => {
    expect(stickerLayers(id)).toEqual(PLACEHOLDER);
    expect(stickerSvg(id)).toBe(stickerSvg("unicorn"));
  },
);

test("an emoji lies on a blank white badge, whose last shape has no stroke", () => {
  expect(stickerLayers("emoji:🦔")).toMatchObject([
    { fill: "#ffffff" },
    { fill: "#ffffff", stroke: "none" },
  ]);
  expect(stickerSvg("emoji:🦔")).toBe(badgeSvg());
});

test("the standalone SVG holds the same paths in the same order", () => {
  const paths = [...stickerSvg("rain").matchAll(/ d="([^"]+)"/g)].map((match) => match[1]);
  expect(paths).toEqual(stickerLayers("rain").map((layer) => layer.d));
});

test("a day tilts by up to 6°, and at least 4° away from the next day and the next week", () => {
  function tiltOn(day: number) {
    return stickerTilt(new Date(Date.UTC(1969, 0, day)).toISOString().slice(0, 10));
  }
  for (let day = 1; day < 1500; day++) {
    expect(Math.abs(tiltOn(day))).toBeLessThanOrEqual(6);
    expect(Math.abs(tiltOn(day) - tiltOn(day + 1))).toBeGreaterThanOrEqual(4);
    expect(Math.abs(tiltOn(day) - tiltOn(day + 7))).toBeGreaterThanOrEqual(4);
  }
});
