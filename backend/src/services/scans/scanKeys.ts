import { and, eq } from "drizzle-orm"
import { z } from "zod"
import { scanImages, scans } from "../../db/schema/scans.ts"

export const userKeySchema = z.object({ userId: z.uuid() })
const scanKeySchema = userKeySchema.extend({ scanId: z.uuid() })
export const imageKeySchema = scanKeySchema.extend({ imageIndex: z.int() })

/** Identifies a scan together with its owner, so that no look-up can omit the owner. */
export type ScanKey = z.infer<typeof scanKeySchema>
export type ImageKey = z.infer<typeof imageKeySchema>

export function matchScan({ userId, scanId }: ScanKey) {
  return and(eq(scans.id, scanId), eq(scans.userId, userId))
}

export function matchImage({ scanId, imageIndex }: ImageKey) {
  return and(eq(scanImages.scanId, scanId), eq(scanImages.index, imageIndex))
}
