import { getCenterY, padBox } from "../../src/extraction/geometry.ts"
import { createLineFromText } from "../../src/extraction/textLine.ts"
import type { ExtractedTable, Page, TextLine } from "../../src/extraction/types.ts"

const CHARACTER_WIDTH = 10
const ROW_PITCH = 30
const BUBBLE_GAP = 24
const SCREEN_WIDTH = 560
const OUTGOING_COLOR = [217, 253, 211]

function createWhitePage(lines: TextLine[], width: number): Page {
  const height = Math.max(...lines.map(({ box }) => box.bottom)) + ROW_PITCH
  return {
    width,
    height,
    lines: lines.toSorted((first, second) => getCenterY(first.box) - getCenterY(second.box)),
    raster: { data: new Uint8Array(width * height * 3).fill(255), width, height, scale: 1 },
    readRegions: async (boxes) => boxes.map((box) => createLineFromText("", box)),
    getSourceBox: ({ left, top, right, bottom }) => ({
      imageIndex: 0,
      rotation: 0,
      x: left / width,
      y: top / height,
      width: (right - left) / width,
      height: (bottom - top) / height,
    }),
  }
}

/** A page laid out like the monospaced `rows`. Two or more spaces separate the lines of a row. */
export function createOrderPage(rows: readonly string[]): Page {
  const lines = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) =>
      createLineFromText(text, {
        left: (index + 2) * CHARACTER_WIDTH,
        top: rowIndex * ROW_PITCH + 10,
      }),
    ),
  )
  return createWhitePage(lines, Math.max(SCREEN_WIDTH, ...lines.map(({ box }) => box.right + 20)))
}

/** A chat screenshot. A message that starts with ">" is outgoing. */
export function createChatPage(title: string, messages: readonly string[]): Page {
  const outgoingLines: TextLine[] = []
  let top = 150
  const messageLines = messages.flatMap((message) => {
    const isOutgoing = message.startsWith(">")
    const lines = message
      .replace(/^>/, "")
      .split("\n")
      .map((text, index) =>
        createLineFromText(text, { left: isOutgoing ? 160 : 30, top: top + index * ROW_PITCH }),
      )
    if (isOutgoing) outgoingLines.push(...lines)
    top += lines.length * ROW_PITCH + BUBBLE_GAP
    return lines
  })
  const page = createWhitePage(
    [
      createLineFromText("9:41", { left: 20, top: 8 }),
      createLineFromText(title, { left: 120, top: 55 }),
      createLineFromText("en línea", { left: 120, top: 80 }),
      ...messageLines,
      createLineFromText("Mensaje", { left: 50, top: top + ROW_PITCH }),
    ],
    SCREEN_WIDTH,
  )
  for (const box of outgoingLines.map((line) => padBox(line.box, 5))) {
    for (let y = box.top; y < box.bottom; y++) {
      for (let x = box.left; x < box.right; x++)
        page.raster.data.set(OUTGOING_COLOR, (y * page.width + x) * 3)
    }
  }
  return page
}

/** The non-empty texts of each row, by column name. */
export function getRecords({ columns, rows }: ExtractedTable): Record<string, string>[] {
  return rows.map((row) =>
    Object.fromEntries(
      row.map(({ text }, index) => [columns[index].text, text]).filter(([, text]) => text),
    ),
  )
}

export function getFlaggedColumns({ columns, rows }: ExtractedTable): string[] {
  return columns
    .filter((_, index) => rows.some((row) => row[index].isFlagged))
    .map(({ text }) => text)
}

export const ANA = {
  Name: "Ana Soto",
  Phone: "+56912345678",
  Address: "Los Olmos 1234",
  District: "Maipú",
  Products: "poleras",
  Quantity: "2",
}
export const LUIS = {
  Name: "Luis Pardo",
  Phone: "+56987654321",
  Address: "Lira 250",
  District: "Talca",
  Products: "kuchen",
  Quantity: "3",
}
