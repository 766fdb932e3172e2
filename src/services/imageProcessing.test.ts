import { NO_EDIT } from "@/lib/imageEdit"
import { installTestAdapters } from "@/test/testAdapters"
import { prepareUpload } from "./imageProcessing"

const MEGABYTE = 1024 * 1024
const PHOTO = { uri: "original", width: 3000, height: 4000, mimeType: "image/jpeg" }

const mockImage = { saveAsync: jest.fn(async () => ({ uri: "saved" })), release: jest.fn() }
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  rotate: jest.fn().mockReturnThis(),
  crop: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
}
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

function setOriginalByteCount(byteCount: number) {
  const getByteCount = async (uri: string) => (uri === "original" ? byteCount : MEGABYTE)
  installTestAdapters({ imageFiles: { getByteCount } })
}

beforeEach(() => jest.clearAllMocks())

test("an unedited image of 4 MB is uploaded as it is", async () => {
  setOriginalByteCount(4 * MEGABYTE)

  expect(await prepareUpload(PHOTO, NO_EDIT)).toBe("original")
})

test("a HEIC photo is converted to JPEG", async () => {
  setOriginalByteCount(MEGABYTE)

  await prepareUpload({ ...PHOTO, mimeType: "image/heic" }, NO_EDIT)

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }))
})

test("a photo over 4 MB is downscaled to a long edge of 2000 px", async () => {
  setOriginalByteCount(4 * MEGABYTE + 1)

  expect(await prepareUpload(PHOTO, NO_EDIT)).toBe("saved")
  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2000 })
})

test("a long screenshot over 4 MB is re-encoded at its full size", async () => {
  setOriginalByteCount(6 * MEGABYTE)

  expect(await prepareUpload({ ...PHOTO, width: 1080, height: 10000 }, NO_EDIT)).toBe("saved")
  expect(mockContext.resize).not.toHaveBeenCalled()
})

test("a crop is measured on the rotated image", async () => {
  setOriginalByteCount(MEGABYTE)

  await prepareUpload(PHOTO, { rotation: 90, crop: { ...NO_EDIT.crop, left: 0.5 } })

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 2000,
    originY: 0,
    width: 2000,
    height: 3000,
  })
})

test("an edited PNG stays a PNG, which keeps its transparency", async () => {
  setOriginalByteCount(MEGABYTE)

  await prepareUpload({ ...PHOTO, mimeType: "image/png" }, { ...NO_EDIT, rotation: 90 })

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "png" }))
})
