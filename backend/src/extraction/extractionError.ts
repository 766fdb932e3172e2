export type ExtractionErrorCode =
  "unsupported_image" | "corrupt_image" | "image_too_large" | "no_text_found"

/** A fault of the submitted image. Retrying the same image gives the same error. */
export class ExtractionError extends Error {
  readonly code: ExtractionErrorCode

  constructor(code: ExtractionErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = "ExtractionError"
    this.code = code
  }
}
