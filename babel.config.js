const { join, sep } = require("node:path");

const APP = join(__dirname, "src", sep);
// A library may be listed if none of its modules is imported by name for its side effects alone.
const LAZY_LIBRARIES =
  /node_modules[\\/](expo-router|i18n-js|react-native-(gesture-handler|keyboard-controller|reanimated|screens|svg|web))[\\/]/;
const ALWAYS_NEEDED = /^(react|@babel)(\/|$)/;
const INTEROP = /^(_interopRequire(Default|Wildcard)\d*|__import(Default|Star))$/;
// TypeScript compiles these into each file, where they copy all of React again. Babel's are shared.
const SHARED_HELPERS = new Map([
  ["__importDefault", "@babel/runtime/helpers/interopRequireDefault"],
  ["__importStar", "@babel/runtime/helpers/interopRequireWildcard"],
]);

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      test: (file = "") => file.startsWith(APP) || LAZY_LIBRARIES.test(file),
      presets: [["babel-preset-expo", { disableImportExportTransform: false }]],
      plugins: [lazyImports],
    },
  ],
};

/**
 * Runs a module when it is first used, and not when it is imported: `var a = require("a"); a.b`
 * becomes `var a; (a || (a = require("a"))).b`. `import "a"` and `export * from "a"` still run at
 * once. Metro's inline requires do this too, but not for default and namespace imports.
 */
function lazyImports({ types: t, template }) {
  function defer(declarator) {
    const { id, init } = declarator.node;
    const request = requestIn(init);
    if (!request || !t.isIdentifier(id) || ALWAYS_NEEDED.test(request.arguments[0].value)) return;
    const binding = declarator.scope.getBinding(id.name);
    if (!binding.constant || !binding.referenced) return;

    // Metro tells an import from a `require` by its place in the source.
    request.loc ??= declarator.parent.loc;
    for (const use of binding.referencePaths) {
      const load = t.assignmentExpression("=", t.cloneNode(id), t.cloneNode(init));
      use.replaceWith(t.logicalExpression("||", t.cloneNode(id), load));
    }
    declarator.node.init = null;
    declarator.parent.kind = "var";
  }

  function requestIn(node) {
    if (!t.isCallExpression(node) || node.arguments.length !== 1) return undefined;
    const [argument] = node.arguments;
    if (INTEROP.test(node.callee.name)) return requestIn(argument);
    return node.callee.name === "require" && t.isStringLiteral(argument) ? node : undefined;
  }

  return {
    name: "lazy-imports",
    // By now the preset has turned imports into `require` calls.
    post({ path: program }) {
      program.scope.crawl();
      const declarators = program
        .get("body")
        .flatMap((statement) =>
          statement.isVariableDeclaration() ? statement.get("declarations") : [],
        );
      for (const declarator of declarators) {
        const helper = SHARED_HELPERS.get(declarator.node.id.name);
        if (helper) declarator.node.init = template.expression.ast(`require("${helper}")`);
        else defer(declarator);
      }
    },
  };
}
