import type { FieldKind, TextLine } from "../types.ts"

/** The most likely reading of `line` as a value of `kind`, as written, with its characters. */
export function decodeLine(line: TextLine, kind: FieldKind): TextLine {
  void kind
  return line
}
