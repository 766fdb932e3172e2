import { foldText } from "../../../domain/text.ts"
import { splitAtBoundary } from "../boundaries.ts"
import type { TextRun } from "../types.ts"

const ACCOUNT_TEXT =
  /\b(?:cuenta|cta)\b\W{0,3}(?:rut|vista|corriente|cte|de ahorro|ahorro|n\b|nro|\d{4})|cuentarut|\bde cuenta\b|chequera/
const BANK_TEXT =
  /\b(?:banco\w*|bci|santander|scotiabank|itau|tenpo|mach|mercado ?pago|coopeuch|titular|bancarios)\b|datos (?:de|para) (?:la |el )?(?:transf|pago|dep)/
/** A holder's RUT, e-mail address or account number, on a row of its own. */
const DETAIL_TEXT = /^(?:rut|n\W|nro|numero)?[\s\d.:k-]{8,20}$|@/
const PHONE_TEXT = /^(?:56)? ?9[ -]?\d{4} ?\d{4}$/
const MIN_ACCOUNT_DIGITS = /\d[\d.-]{6}/

function removeFromBlock(block: TextRun[]): TextRun[] {
  const rows = splitAtBoundary(block, "wrap")
  const texts = rows.map((row) => foldText(row.map(({ line }) => line.text).join(" ")))
  if (!texts.some((text) => ACCOUNT_TEXT.test(text))) return block
  const isBankRow = (text: string) => ACCOUNT_TEXT.test(text) || BANK_TEXT.test(text)
  const isDetailRow = (text = "") => DETAIL_TEXT.test(text) && !PHONE_TEXT.test(text)
  let start = texts.findIndex(isBankRow)
  let end = texts.findLastIndex(isBankRow) + 1
  while (isDetailRow(texts[start - 1])) start--
  while (isDetailRow(texts[end])) end++
  const details = texts.slice(start, end)
  // A phone or a street number among the rows makes them an order that mentions a bank.
  const hasOtherNumber = details.some(
    (text) => /\d/.test(text) && !ACCOUNT_TEXT.test(text) && !isDetailRow(text),
  )
  if (
    details.length < 2 ||
    hasOtherNumber ||
    !details.some((text) => MIN_ACCOUNT_DIGITS.test(text))
  )
    return block
  const isHolderOnly =
    details.length === rows.length - 1 && !/\d/.test(texts[start === 0 ? end : 0])
  const remaining = isHolderOnly ? [] : rows.toSpliced(start, end - start).flat()
  return remaining.map((run, index) => (index === 0 ? { ...run, boundary: "block" } : run))
}

/** Removes the rows that give a bank account, whose name, RUT and e-mail are the seller's. */
export function removeBankDetails(runs: readonly TextRun[]): TextRun[] {
  return splitAtBoundary(runs, "block").flatMap(removeFromBlock)
}
