import { expect, test } from "bun:test";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const { transformSync } = require("@babel/core");

/** Builds and runs a module as the app's bundle would. `loaded` lists what it has run, in order. */
function run(filename, source) {
  const caller = { name: "metro", bundler: "metro", platform: "ios", supportsStaticESM: true };
  const { code } = transformSync(source, { filename, caller });
  const loaded = [];
  const exports = {};
  new Function("require", "exports", code)((name) => {
    if (name.startsWith("@babel/")) return require(name);
    loaded.push(name);
    return { __esModule: true, default: `${name} default`, named: `${name} named` };
  }, exports);
  return { loaded, exports };
}

test("a module runs at its first use, however it is imported, and is asked for once", () => {
  const { loaded, exports } = run(
    "src/example.ts",
    `import a from "a"; import { named } from "b"; import * as c from "c";
     export { default as d } from "d";
     export const read = () => [a, named, c.named, { c }.c.default];`,
  );
  expect(loaded).toEqual([]);
  expect(exports.read()).toEqual(["a default", "b named", "c named", "c default"]);
  exports.read();
  expect(exports.d).toBe("d default");
  expect(loaded).toEqual(["a", "b", "c", "d"]);
}, 60_000);

test("an import for its side effects runs at once, in its order", () => {
  const source = `import "a"; import { named } from "b"; export * from "c"; export const b = named;`;
  expect(run("src/example.ts", source).loaded).toEqual(["a", "c", "b"]);
}, 60_000);

test("a listed library that TypeScript has compiled is lazy too", () => {
  const { loaded, exports } = run(
    "node_modules/expo-router/build/example.js",
    `var __importDefault = (this && this.__importDefault) || function () { throw new Error("copied"); };
     const a = __importDefault(require("a"));
     require("b");
     exports.read = () => a.default;`,
  );
  expect(loaded).toEqual(["b"]);
  expect(exports.read()).toBe("a default");
}, 60_000);
