import { z } from "zod"
import {
  MAX_CELL_LENGTH,
  MAX_REMOVED_VERSION_IDS,
  MAX_TABLE_COLUMNS,
  MAX_TABLE_ROWS,
  MAX_VERSIONS_PER_DOWNLOAD,
} from "../domain/limits.ts"
import { COLUMN_KINDS, COLUMN_ROLES, FLAG_REASONS, TABLE_SOURCES } from "../domain/tables.ts"
import { dateTimeSchema, hasUniqueIds, idSchema } from "./common.schemas.ts"
import { sourceBoxSchema } from "./extraction.schemas.ts"

const MAX_KEY_LENGTH = 100

const keySchema = z.string().min(1).max(MAX_KEY_LENGTH)
/** Not `textSchema`: a table's text is stored verbatim. */
const cellTextSchema = z.string().max(MAX_CELL_LENGTH)
const tableSourceSchema = z.enum(TABLE_SOURCES).meta({ id: "TableSource" })

/** Reports only the first invalid item: collecting every issue of a 10 MB body takes seconds. */
function createListSchema<Item extends z.ZodType>(itemSchema: Item, maxLength: number) {
  return z.preprocess((items, context) => {
    const index = Array.isArray(items)
      ? items.findIndex((item) => !z.validate(itemSchema, item))
      : -1
    if (index >= 0)
      context.addIssue({ code: "custom", path: [index], message: "Does not match its schema" })
    return items
  }, z.array(itemSchema).max(maxLength))
}

const columnSchema = z
  .object({
    id: keySchema,
    name: cellTextSchema,
    kind: z.enum(COLUMN_KINDS),
    order: z.int().min(0),
    role: z.enum(COLUMN_ROLES).optional(),
  })
  .meta({ id: "Column" })

const cellDetailsSchema = z
  .object({
    flagReason: z.enum(FLAG_REASONS),
    alternatives: z.array(z.string()),
    source: sourceBoxSchema.extend({ scanId: idSchema }),
  })
  .partial()

const rowSchema = z
  .object({
    id: keySchema,
    cells: z.record(z.string(), cellTextSchema).meta({ description: "Text by column id." }),
    lowConfidence: z.array(keySchema),
    details: z.record(z.string(), cellDetailsSchema).optional(),
    isKeptDuplicate: z.boolean().optional(),
  })
  .meta({ id: "Row" })

const contentShape = {
  title: cellTextSchema,
  source: tableSourceSchema,
  sourceJobId: idSchema.nullable(),
  formId: idSchema.nullable(),
  columns: createListSchema(columnSchema, MAX_TABLE_COLUMNS).refine(
    hasUniqueIds,
    "Duplicate column id",
  ),
  rows: createListSchema(rowSchema, MAX_TABLE_ROWS).refine(hasUniqueIds, "Duplicate row id"),
  savedAt: dateTimeSchema.nullable(),
  updatedAt: dateTimeSchema,
}

export const tableSchema = z.object({ id: idSchema, ...contentShape }).meta({ id: "Table" })

export const saveTableBodySchema = z
  .object({
    ...contentShape,
    versionId: idSchema.meta({ description: "Generated for each save. Makes a replay harmless." }),
    replacedVersionIds: createListSchema(idSchema, MAX_REMOVED_VERSION_IDS).meta({
      description: "The versions that this save derives from. Any other is kept as a conflict.",
    }),
  })
  .refine(({ versionId, replacedVersionIds }) => !replacedVersionIds.includes(versionId), {
    path: ["replacedVersionIds"],
    message: "Must not contain versionId",
  })
  .meta({ id: "SaveTableRequest" })

const tableVersionSchema = z
  .object({
    versionId: idSchema,
    title: z.string(),
    source: tableSourceSchema,
    rowCount: z.int(),
    flaggedCount: z.int(),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: "TableVersion" })

export const tableVersionsSchema = z
  .object({
    id: idSchema,
    versions: z.array(tableVersionSchema).meta({
      description: "The current version, then those that lost a conflict. Empty once deleted.",
    }),
  })
  .meta({ id: "TableVersions" })

export const tableChangesSchema = z
  .object({
    tables: z.array(tableVersionsSchema),
    cursor: z.int().meta({ description: "The `cursor` of the next request." }),
    hasMore: z.boolean(),
    canAddTable: z.boolean().meta({ description: "Whether the plan has room for a new table." }),
  })
  .meta({ id: "TableChanges" })

export const listTablesQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) })

function createIdListSchema(maxLength: number) {
  return z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(idSchema).max(maxLength))
}

export const versionContentsQuerySchema = z.object({
  versionIds: createIdListSchema(MAX_VERSIONS_PER_DOWNLOAD).meta({
    description: "Comma-separated.",
  }),
})

export const versionContentsSchema = z
  .object({ contents: z.array(z.object({ versionId: idSchema, table: tableSchema })) })
  .meta({ id: "VersionContents" })

export const deleteTableQuerySchema = z.object({
  versionIds: createIdListSchema(MAX_REMOVED_VERSION_IDS)
    .optional()
    .meta({ description: "Comma-separated. Defaults to every version." }),
})

export type SaveTableBody = z.infer<typeof saveTableBodySchema>
export type TableVersions = z.infer<typeof tableVersionsSchema>
export type TableChanges = z.infer<typeof tableChangesSchema>
export type ListTablesQuery = z.infer<typeof listTablesQuerySchema>
export type VersionContentsQuery = z.infer<typeof versionContentsQuerySchema>
export type DeleteTableQuery = z.infer<typeof deleteTableQuerySchema>
