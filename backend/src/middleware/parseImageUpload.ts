import type { RequestHandler } from "express"
import multer from "multer"
import { MAX_IMAGE_BYTES, MAX_IMAGES_PER_SCAN } from "../domain/limits.ts"
import { ApiError } from "../lib/apiError.ts"

const MAX_TEXT_FIELDS = 10
const MAX_TEXT_FIELD_BYTES = 1024

// Memory storage: an interrupted or refused upload leaves no file behind.
const parseMultipart = multer({
  storage: multer.memoryStorage(),
  limits: {
    files: MAX_IMAGES_PER_SCAN,
    fileSize: MAX_IMAGE_BYTES,
    fields: MAX_TEXT_FIELDS,
    fieldSize: MAX_TEXT_FIELD_BYTES,
  },
}).array("images")

function toUploadError(error: Error): ApiError {
  const code = error instanceof multer.MulterError ? error.code : undefined
  if (code === "LIMIT_FILE_COUNT") {
    const limit = MAX_IMAGES_PER_SCAN
    return new ApiError("too_many_images", `A scan takes at most ${limit} images.`, { limit })
  }
  if (code === "LIMIT_FILE_SIZE") {
    const limit = MAX_IMAGE_BYTES
    return new ApiError("image_too_large", `An image exceeds ${limit} bytes.`, { limit })
  }
  return new ApiError("invalid_request", `Malformed multipart body: ${error.message}`)
}

/** Puts the text fields and `images`, an array of buffers, in `request.body`. */
export const parseImageUpload: RequestHandler = (request, response, next) => {
  parseMultipart(request, response, (error: unknown) => {
    if (error instanceof Error) return next(toUploadError(error))
    const files = Array.isArray(request.files) ? request.files : []
    request.body = { ...request.body, images: files.map((file) => file.buffer) }
    next()
  })
}
