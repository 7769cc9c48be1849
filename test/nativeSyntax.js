import path from "node:path";
import java from "@ast-grep/lang-java";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

registerDynamicLanguage({ java, kt: kotlin, swift });

/** A native source file's syntax tree, from tree-sitter's grammar for its ending. It checks no types. */
export const parseNative = (file, source) => parse(path.extname(file).slice(1), source).root();

const isBroken = (node) => node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");

/** The lines at which the parser skipped something or had to invent it. */
export const syntaxErrorsIn = (node) =>
  isBroken(node) ? [node.range().start.line + 1] : node.children().flatMap(syntaxErrorsIn);
