import { rmSync } from "node:fs";
import { join } from "node:path";

import type { ExpoConfig } from "expo/config";
import { withDangerousMod } from "expo/config-plugins";

import { LANGUAGES } from "../src/lib/i18n/languages";
import { stringsIn } from "../src/lib/i18n/strings/by-language";
import { APP_GROUP } from "../src/lib/identity";
import { badgeSvg, EMOJI_SCALE, stickerSvg } from "../src/lib/stickers/art";
import { SHEETS } from "../src/lib/stickers/catalogue";
import { PALETTES } from "../src/lib/theme";
import { SNAPSHOT_KEY, UNKNOWN_STICKER, WIDGET_KINDS, widgetLink } from "../src/lib/widgets/kinds";
import { writeFile } from "./edit";

const FOLDER = "targets/widget/generated";
const STICKER_POINTS = 72;
const SCALES = [2, 3];
const COLOUR_ROLES = ["card", "ink", "muted", "accent"] as const;
const INFO = { author: "xcode", version: 1 };

type Files = Record<string, string | Uint8Array>;

/** Gives the iOS widgets the app's stickers, colours, words and ids, so that none is kept twice. */
export function withIosWidgetFiles(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "ios",
    async (mod) => {
      const folder = join(mod.modRequest.projectRoot, FOLDER);
      const files: Files = {
        "Shared.swift": constants(),
        "Localizable.xcstrings": localizedStrings(),
        "Assets.xcassets/Contents.json": JSON.stringify({ info: INFO }),
        ...colours(),
        ...(await stickers()),
      };
      rmSync(folder, { recursive: true, force: true });
      for (const [path, content] of Object.entries(files)) writeFile(join(folder, path), content);
      return mod;
    },
  ]);
}

function constants(): string {
  const values = [
    ["appGroup", APP_GROUP],
    ["snapshotKey", SNAPSHOT_KEY],
    ...WIDGET_KINDS.map((kind) => [`${kind}Link`, widgetLink(kind)]),
  ];
  const lines = values.map(([name, value]) => `  static let ${name} = "${value}"\n`);
  const scale = `  static let emojiScale: Double = ${EMOJI_SCALE}\n`;
  return `enum Shared {\n${lines.join("")}${scale}}\n`;
}

/** For the widget gallery, and for a widget that has no snapshot to take its words from. */
function localizedStrings(): string {
  const keys = [
    ...WIDGET_KINDS.flatMap((kind) => [kind, `${kind}About`] as const),
    "openApp",
  ] as const;
  const strings = keys.map((key) => {
    const localizations = LANGUAGES.map((language) => [
      language,
      { stringUnit: { state: "translated", value: stringsIn(language).widgets[key] } },
    ]);
    return [key, { extractionState: "manual", localizations: Object.fromEntries(localizations) }];
  });
  return JSON.stringify({
    sourceLanguage: "en",
    strings: Object.fromEntries(strings),
    version: "1.0",
  });
}

function colours(): Files {
  const dark = { appearances: [{ appearance: "luminosity", value: "dark" }] };
  return Object.fromEntries(
    COLOUR_ROLES.map((role) => [
      `Assets.xcassets/${role}.colorset/Contents.json`,
      JSON.stringify({
        colors: [colour(PALETTES.light[role]), { ...colour(PALETTES.dark[role]), ...dark }],
        info: INFO,
      }),
    ]),
  );
}

function colour(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2).toUpperCase()}`);
  const components = { red, green, blue, alpha: "1.000" };
  return { idiom: "universal", color: { "color-space": "srgb", components } };
}

async function stickers(): Promise<Files> {
  // Every Expo command loads this file, and only prebuild needs the renderer.
  const { Resvg } = await import("@resvg/resvg-js");
  const ids = SHEETS.flatMap((sheet) => sheet.stickers.map((sticker) => sticker.id));
  const files: Files = {};
  const drawings = [...ids, UNKNOWN_STICKER].map((id) => ({
    name: `sticker-${id}`,
    svg: stickerSvg(id),
  }));
  for (const { name, svg } of [...drawings, { name: "badge", svg: badgeSvg() }]) {
    const set = `Assets.xcassets/${name}.imageset`;
    const images = SCALES.map((scale) => {
      const filename = `${name}@${scale}x.png`;
      files[`${set}/${filename}`] = new Resvg(svg, {
        fitTo: { mode: "width", value: STICKER_POINTS * scale },
        font: { loadSystemFonts: false },
      })
        .render()
        .asPng();
      return { idiom: "universal", scale: `${scale}x`, filename };
    });
    files[`${set}/Contents.json`] = JSON.stringify({ images, info: INFO });
  }
  return files;
}
