const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const DEVICE_PACKAGES = {
  group: [
    "@react-native-async-storage/*",
    "expo-calendar",
    "expo-calendar/*",
    "expo-notifications",
    "expo-file-system",
    "expo-sharing",
    "expo-document-picker",
    "react-native-android-widget",
    "@bacons/apple-targets",
  ],
  message: "Only src/lib/device and src/widgets talk to the device.",
};
const ROUTES = { group: ["@/app/*", "**/app/*"], message: "Nothing imports a route." };
const COMPONENTS = { group: ["**/components/*"], message: "Imports run app → components → lib." };
const RUNTIME = {
  regex: "^(react|expo|@expo/)|(^|/)(device|live|widgets)/",
  message: "Rules are plain TypeScript, so that they run under bun test.",
};
const RAW_TEXT = {
  name: "react-native",
  importNames: ["Text", "Alert"],
  message: "Use components/ui/text and components/ui/dialog.",
};

function restrict(files, patterns, { ignores = [], paths = [] } = {}) {
  return { files, ignores, rules: { "no-restricted-imports": ["error", { patterns, paths }] } };
}

module.exports = defineConfig([
  { ignores: ["dist/", ".build/", ".expo/", "android/", "ios/", "expo-env.d.ts"] },
  expoConfig,
  { rules: { "import/no-unresolved": ["error", { ignore: ["^bun:"] }] } },
  // Nothing is logged, so no diary text can be.
  { files: ["src/**"], rules: { "no-console": "error" } },
  restrict(["src/app/**", "src/components/**"], [DEVICE_PACKAGES, ROUTES], {
    paths: [RAW_TEXT],
    ignores: ["src/components/ui/text.tsx"],
  }),
  restrict(["src/lib/**"], [DEVICE_PACKAGES, ROUTES, COMPONENTS, RUNTIME]),
  restrict(["src/lib/live/**"], [DEVICE_PACKAGES, ROUTES, COMPONENTS]),
  restrict(["src/lib/device/**", "src/widgets/**"], [ROUTES, COMPONENTS]),
  { files: ["*.js", "plugins/**", "targets/**"], languageOptions: { globals: globals.node } },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
]);
