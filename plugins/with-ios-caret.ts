import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { ExpoConfig } from "expo/config";
import { withDangerousMod } from "expo/config-plugins";

import { applyEdit, writeFile } from "./edit";

export const FRAME_SOURCE =
  "node_modules/react-native-keyboard-controller/ios/extensions/UIView.swift";

/**
 * The keyboard library measures a field in the root view, which iOS shrinks behind a sheet, and
 * compares that with the keyboard in the window. The error grows with scrolling, until the caret of
 * a long entry is under the keyboard. This makes it measure in the window.
 */
export function withIosCaret(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "ios",
    (mod) => {
      const path = join(mod.modRequest.projectRoot, FRAME_SOURCE);
      writeFile(path, measureInWindow(readFileSync(path, "utf8")));
      return mod;
    },
  ]);
}

export function measureInWindow(source: string): string {
  return applyEdit(source, {
    file: FRAME_SOURCE,
    find: `    let rootView = UIApplication.shared.activeWindow?.rootViewController?.view
    return superview?.convert(frame, to: rootView)`,
    replacement: "    return superview?.convert(frame, to: nil) // Patched by with-ios-caret",
  });
}
