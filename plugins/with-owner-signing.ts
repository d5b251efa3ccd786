import type { ExpoConfig } from "expo/config";
import { withAppBuildGradle } from "expo/config-plugins";

import { applyEdit } from "./edit";

const TEMPLATE_SIGNING = `// Caution! In production, you need to generate your own keystore file.
            // see https://reactnative.dev/docs/signed-apk-android.
            signingConfig signingConfigs.debug`;
const SIGNING_CONFIGS = "signingConfigs {\n";
const ANDROID_BLOCK = "\nandroid {\n";

// Gradle reads the environment at build time, so the generated project holds no secret.
const KEY_CHECK = `
def ownerKeystorePath = System.getenv("DIARY_KEYSTORE")
def ownerKeystore = ownerKeystorePath ? file(ownerKeystorePath) : null
def ownerPassword = System.getenv("DIARY_KEYSTORE_PASSWORD")

gradle.taskGraph.whenReady { graph ->
    if (!graph.hasTask(project.path + ":preReleaseBuild")) return
    def problem = null
    if (!ownerKeystorePath) problem = "DIARY_KEYSTORE is not set"
    else if (!ownerKeystore.isFile()) problem = "there is no keystore at " + ownerKeystore
    else if (!ownerPassword) problem = "DIARY_KEYSTORE_PASSWORD is not set"
    if (problem) throw new GradleException("A release is signed with your own key, but " + problem + '''.
Make a key once, and keep it, since no other key can sign an update:
  keytool -genkeypair -keystore ~/diary.jks -alias diary -keyalg RSA -keysize 4096 -validity 10000
Then build with:
  export DIARY_KEYSTORE=~/diary.jks
  export DIARY_KEYSTORE_PASSWORD=<the password that you chose>
See docs/phones.md.''')
}
`;

const OWNER_CONFIG = `        personal {
            storeFile = ownerKeystore
            storePassword = ownerPassword
            keyAlias = System.getenv("DIARY_KEY_ALIAS") ?: "diary"
            keyPassword = System.getenv("DIARY_KEY_PASSWORD") ?: ownerPassword
        }
`;

/**
 * Expo's template signs releases with a public debug key, so anyone could sign an update that reads
 * the diary. This signs them with the owner's key, and stops a release build that has none.
 */
export function withOwnerSigning(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = signWithOwnerKey(mod.modResults.contents);
    return mod;
  });
}

export function signWithOwnerKey(buildScript: string): string {
  return [
    { find: ANDROID_BLOCK, replacement: KEY_CHECK + ANDROID_BLOCK },
    { find: SIGNING_CONFIGS, replacement: SIGNING_CONFIGS + OWNER_CONFIG },
    { find: TEMPLATE_SIGNING, replacement: "signingConfig signingConfigs.personal" },
  ].reduce((source, edit) => applyEdit(source, { file: "app/build.gradle", ...edit }), buildScript);
}
