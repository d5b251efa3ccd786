import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

registerDynamicLanguage({ swift });

/** Where the text is not Swift. This checks syntax only: types need the compiler. */
export function syntaxErrors(source: string): string[] {
  return nodesOf(parse("swift", source).root())
    .filter((node) => node.kind() === "ERROR" || (node.isLeaf() && node.text() === ""))
    .map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);
}

/** The fields of each Decodable struct, with their types as written. */
export function decodedStructs(source: string): Record<string, Record<string, string>> {
  const structs = nodesOf(parse("swift", source).root()).filter(
    (node) =>
      node.kind() === "class_declaration" && child(node, "inheritance_specifier") === "Decodable",
  );
  return Object.fromEntries(
    structs.map((struct) => {
      const fields = nodesOf(struct)
        .filter((node) => node.kind() === "property_declaration")
        .map((field) => [
          child(field, "pattern"),
          child(field, "type_annotation").replace(": ", ""),
        ]);
      return [child(struct, "type_identifier"), Object.fromEntries(fields)];
    }),
  );
}

function nodesOf(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(nodesOf)];
}

function child(node: SgNode, kind: string) {
  return node
    .children()
    .find((one) => one.kind() === kind)
    ?.text();
}
