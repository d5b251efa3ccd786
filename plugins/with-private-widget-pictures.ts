import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { ExpoConfig } from "expo/config";
import { withAppBuildGradle, withDangerousMod } from "expo/config-plugins";

import { applyEdit, writeFile, type Edit } from "./edit";

export const LIBRARY = "node_modules/react-native-android-widget";
export const SOURCES = "android/src/main/java/com/reactnativeandroidwidget";

/** Another version may serve other files. Read its image provider before you change this. */
const REVIEWED_VERSION = "0.22.1";
const MARK = "// Patched by with-private-widget-pictures";

const EDITS: Edit[] = [
  {
    // Each drawing gets a name that cannot be guessed. Light is drawn first, and clears the last.
    file: "RNWidget.java",
    find: 'String fileName = "widget_" + widgetId + "_mode_" + mode + ".png";',
    replacement: `${MARK}
        if (mode.equals("light")) RNWidgetImageProvider.deleteWidgetImages(appContext, widgetId);
        String fileName = "widget_" + widgetId + "_mode_" + mode + "_" + java.util.UUID.randomUUID() + ".png";`,
  },
  {
    // An open folder would list those names.
    file: "RNWidgetImageProvider.java",
    find: "if (!file.exists()) {",
    replacement: `if (!file.isFile()) { ${MARK}`,
  },
];

// Installing packages again undoes the patch and leaves the Android project in place.
const GRADLE_GUARD = `
[${EDITS.map(({ file }) => `"${file}"`).join(", ")}].each { javaFile ->
    if (!rootProject.file("../${LIBRARY}/${SOURCES}/" + javaFile).text.contains("${MARK}")) {
        throw new GradleException("Other apps could read the widgets. Run: npm run native")
    }
}
`;

/**
 * The Android widget library serves each widget's picture to any app that knows its file name,
 * and names the files by a counter. This patches its source at prebuild, so it needs no install
 * script, and makes Gradle refuse to build without the patch.
 */
export function withPrivateWidgetPictures(config: ExpoConfig): ExpoConfig {
  config = withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(GRADLE_GUARD)) mod.modResults.contents += GRADLE_GUARD;
    return mod;
  });
  return withDangerousMod(config, [
    "android",
    (mod) => {
      patchLibrary(join(mod.modRequest.projectRoot, LIBRARY));
      return mod;
    },
  ]);
}

export function patchLibrary(root: string): void {
  const { version } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));
  if (version !== REVIEWED_VERSION) {
    throw new Error(
      `The patch that keeps widget pictures private is for react-native-android-widget ${REVIEWED_VERSION}, not ${version}`,
    );
  }
  for (const edit of EDITS) {
    const path = join(root, SOURCES, edit.file);
    writeFile(path, applyEdit(readFileSync(path, "utf8"), edit));
  }
}
