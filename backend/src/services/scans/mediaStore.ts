import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { idSchema } from "../../schemas/common.schemas.ts"
import type { ImageKey, ScanKey } from "./scanKeys.ts"

const DIRECTORY_MODE = 0o700

export type MediaStore = ReturnType<typeof createMediaStore>

/** Skips entries that the server did not create, such as lost+found. */
async function listIds(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT") return []
    throw error
  })
  return names.filter((name) => idSchema.safeParse(name).success)
}

function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true })
}

/** Stores each image at `<mediaDirectory>/<userId>/<scanId>/<imageIndex>`. */
export function createMediaStore(mediaDirectory: string) {
  const getScanDirectory = ({ userId, scanId }: ScanKey) => join(mediaDirectory, userId, scanId)
  const getImagePath = (key: ImageKey) => join(getScanDirectory(key), String(key.imageIndex))

  return {
    async writeImages(key: ScanKey, images: Buffer[]): Promise<void> {
      await mkdir(getScanDirectory(key), { recursive: true, mode: DIRECTORY_MODE })
      try {
        for (const [imageIndex, image] of images.entries()) {
          await writeFile(getImagePath({ ...key, imageIndex }), image, { flush: true })
        }
      } catch (error) {
        await removeDirectory(getScanDirectory(key))
        throw error
      }
    },
    readImage: (key: ImageKey) => readFile(getImagePath(key)),
    removeScan: (key: ScanKey) => removeDirectory(getScanDirectory(key)),
    removeUser: (userId: string) => removeDirectory(join(mediaDirectory, userId)),
    listUserIds: () => listIds(mediaDirectory),
    listScanIds: (userId: string) => listIds(join(mediaDirectory, userId)),
  }
}
