import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withStringsXml,
} from "expo/config-plugins";

import { INTERNET, OLD_EXACT_ALARM } from "./android-permissions";
import { applyEdit, writeFile } from "./edit";
import { androidPickerTexts } from "./native-strings";

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Named = { $: { "android:name": string } };

const { BuildProperties, Strings } = AndroidConfig;

/** async-storage stops at 6 MB by default, which a few years of entries pass. */
const STORAGE_MB = 1024;
const DEBUG_VARIANTS = ["debug", "debugOptimized"];

const PUSH_COMPONENTS = {
  provider: ["com.google.firebase.provider.FirebaseInitProvider"],
  receiver: ["com.google.firebase.iid.FirebaseInstanceIdReceiver"],
  service: [
    "com.google.firebase.messaging.FirebaseMessagingService",
    "expo.modules.notifications.service.ExpoFirebaseMessagingService",
  ],
};

const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** What the Android project needs beyond the fields of Expo's configuration. */
export function withAndroidApp(config: ExpoConfig): ExpoConfig {
  config = withAndroidManifest(config, (mod) => {
    addOldExactAlarm(mod.modResults);
    removePush(mod.modResults);
    Object.assign(applicationOf(mod.modResults).$, {
      "android:fullBackupContent": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return mod;
  });

  config = withGradleProperties(config, (mod) => {
    mod.modResults = BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_MB),
    );
    return mod;
  });

  // The widget library marks its descriptions as untranslatable.
  config = withStringsXml(config, (mod) => {
    for (const [name, text] of Object.entries(androidPickerTexts("en"))) {
      const others = Strings.removeStringItem(name, mod.modResults);
      mod.modResults = Strings.setStringItem([{ $: { name }, _: text }], others);
    }
    return mod;
  });

  return withDangerousMod(config, [
    "android",
    (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, "app/src");
      writeFile(join(sources, "main/res/xml/data_extraction_rules.xml"), extractionRules());
      for (const variant of DEBUG_VARIANTS) {
        const path = join(sources, variant, "AndroidManifest.xml");
        writeFile(path, allowMetro(readFileSync(path, "utf8")));
      }
      return mod;
    },
  ]);
}

/** A debug build loads its code over the network. */
export function allowMetro(debugManifest: string): string {
  return applyEdit(debugManifest, {
    file: "The debug AndroidManifest.xml",
    find: "<application ",
    replacement: `<uses-permission android:name="${INTERNET}" tools:node="replace"/>\n\n    <application `,
  });
}

function addOldExactAlarm({ manifest }: Manifest): void {
  const $ = { "android:name": OLD_EXACT_ALARM, "android:maxSdkVersion": "32" };
  manifest["uses-permission"] = [...without(manifest["uses-permission"], [OLD_EXACT_ALARM]), { $ }];
}

/** Reminders are local. Without these components Firebase neither starts nor listens. */
function removePush(manifest: Manifest): void {
  const application: Partial<Record<keyof typeof PUSH_COMPONENTS, Named[]>> =
    applicationOf(manifest);
  for (const tag of ["provider", "receiver", "service"] as const) {
    const removals = PUSH_COMPONENTS[tag].map((name) => ({
      $: {
        "android:name": name,
        "tools:node": "remove",
        "tools:ignore": "MissingClass,Instantiatable",
      },
    }));
    application[tag] = [...without(application[tag], PUSH_COMPONENTS[tag]), ...removals];
  }
}

/** From Android 12, `allowBackup` alone no longer stops a transfer to another phone. */
function extractionRules(): string {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    "<data-extraction-rules>",
    ...["cloud-backup", "device-transfer"].flatMap((way) => [
      `  <${way}>`,
      ...exclusions,
      `  </${way}>`,
    ]),
    "</data-extraction-rules>\n",
  ].join("\n");
}

function applicationOf(manifest: Manifest) {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

function without<Element extends Named>(elements: Element[] = [], names: string[]): Element[] {
  return elements.filter(({ $ }) => !names.includes($["android:name"]));
}
