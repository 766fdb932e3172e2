// Runs the extraction pipeline on image files and prints one JSON line for each.
import { readFile } from "node:fs/promises"
import { parseArgs } from "node:util"
import { assertWithinByteLimit } from "../src/extraction/image/sanitizeImage.ts"
import { createExtractionEngine, type ExtractedTable } from "../src/extraction/index.ts"
import { exitWithUsage, resolveArgumentPath } from "./commandLine.ts"

function formatTable({ columns, rows }: ExtractedTable) {
  return {
    columns: columns.map((cell) => cell.text),
    rows: rows.map((row) => row.map((cell) => cell.text)),
    // The header's row index is -1.
    lowConfidence: [columns, ...rows].flatMap((row, index) =>
      row.flatMap((cell, columnIndex) => (cell.isFlagged ? [[index - 1, columnIndex]] : [])),
    ),
  }
}

const { values, positionals: files } = parseArgs({
  allowPositionals: true,
  options: { mode: { type: "string" } },
})
const { mode } = values
if ((mode !== "orders" && mode !== "free") || files.length === 0) {
  exitWithUsage("extract --mode orders|free FILE...")
}

// The HEIC decoder reports errors with console.log, and standard output holds only results.
console.log = console.error
const printResult = (result: object) => process.stdout.write(`${JSON.stringify(result)}\n`)

const engine = await createExtractionEngine()
for (const file of files) {
  try {
    const startTime = performance.now()
    const image = await readFile(resolveArgumentPath(file))
    assertWithinByteLimit(image)
    const table = await engine.extractImage(image, mode, 0)
    const durationMs = Math.round(performance.now() - startTime)
    printResult({ file, ...formatTable(table), durationMs })
  } catch (error) {
    printResult({ file, error: error instanceof Error ? error.message : error })
  }
}
