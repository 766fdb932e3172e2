import {
  cancelScan,
  createScan,
  extractScan,
  getScan,
  getScanImage,
} from "../controllers/scans.controller.ts"
import { parseImageUpload } from "../middleware/parseImageUpload.ts"
import { throttleByUser } from "../middleware/throttles.ts"
import { idParamsSchema } from "../schemas/common.schemas.ts"
import { scanResultSchema } from "../schemas/extraction.schemas.ts"
import {
  createScanBodySchema,
  scanImageParamsSchema,
  scanSchema,
} from "../schemas/scans.schemas.ts"
import { defineRoute } from "./defineRoute.ts"

export const scanRoutes = [
  defineRoute({
    method: "post",
    path: "/scans",
    operationId: "createScan",
    summary: "Upload a batch of images; repeating it returns the scan and reopens a cancelled one",
    multipartParser: parseImageUpload,
    body: createScanBodySchema,
    response: scanSchema,
    status: 201,
    errors: [
      "scan_limit_reached",
      "scan_id_conflict",
      "too_many_images",
      "image_too_large",
      "unsupported_image",
      "corrupt_image",
      "too_many_requests",
      "storage_unavailable",
    ],
    throttle: throttleByUser({ name: "upload_user", points: 300, durationSeconds: 60 * 60 }),
    handler: createScan,
  }),
  defineRoute({
    method: "get",
    path: "/scans/:id",
    operationId: "getScan",
    summary: "Get the progress of each image, and the result once the scan is done",
    params: idParamsSchema,
    response: scanSchema,
    errors: ["not_found"],
    handler: getScan,
  }),
  defineRoute({
    method: "post",
    path: "/scans/:id/extract",
    operationId: "extractScan",
    summary: "Start, join or retry the extraction and wait for its result; charges at most once",
    params: idParamsSchema,
    response: scanResultSchema,
    errors: [
      "not_found",
      "scan_limit_reached",
      "scan_cancelled",
      "no_text_found",
      "corrupt_image",
      "extraction_failed",
      "extraction_timeout",
      "service_unavailable",
    ],
    handler: extractScan,
  }),
  defineRoute({
    method: "post",
    path: "/scans/:id/cancel",
    operationId: "cancelScan",
    summary: "Cancel without charge; a scan that is already done keeps its result",
    params: idParamsSchema,
    response: scanSchema,
    errors: ["not_found"],
    handler: cancelScan,
  }),
  defineRoute({
    method: "get",
    path: "/scans/:id/images/:index",
    operationId: "getScanImage",
    summary: "Download an uploaded image, upright and without metadata",
    params: scanImageParamsSchema,
    responseType: "image/*",
    errors: ["not_found"],
    handler: getScanImage,
  }),
]
