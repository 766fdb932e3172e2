import { ORDER_FIELDS, type OrderField } from "../types.ts"

/**
 * "filler" is a greeting, a title or interface text, and "marker" a list number. A "cue" announces
 * a field ("Dirección:", "vivo en"); "start" and "inside" are the words of its value.
 */
export type Tag = "filler" | "marker" | `${"cue" | "start" | "inside"}:${OrderField}`

export const TAGS: readonly Tag[] = [
  "filler",
  "marker",
  ...ORDER_FIELDS.flatMap(
    (field) => [`cue:${field}`, `start:${field}`, `inside:${field}`] as const,
  ),
]

export const TAG_COUNT = TAGS.length

export const TAG_INDEXES = Object.fromEntries(TAGS.map((tag, index) => [tag, index])) as Record<
  Tag,
  number
>
