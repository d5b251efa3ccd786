// Expo cannot follow TypeScript imports, and the configuration shares the app's words and colours.
const { createJiti } = require("jiti");

module.exports = createJiti(__filename)("./plugins/app-config.ts").appConfig;
