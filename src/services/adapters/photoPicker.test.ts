import * as ImagePicker from "expo-image-picker"
import { photoPicker } from "./photoPicker"

const mockResult = { canceled: false, assets: [{ uri: "file:///photo.jpg" }] }

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ canceled: true, assets: null }),
  launchImageLibraryAsync: jest.fn(async () => mockResult),
  getPendingResultAsync: jest.fn(async () => mockResult),
}))

test("each source asks for its own permission", async () => {
  expect(await photoPicker.requestPermission("camera")).toBe(false)
  expect(await photoPicker.requestPermission("library")).toBe(true)
})

test("the library allows as many images as the batch has room for", async () => {
  expect(await photoPicker.pickImages("library", 3)).toEqual(mockResult.assets)
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  )
})

test("a cancelled camera returns no image", async () => {
  expect(await photoPicker.pickImages("camera", 5)).toEqual([])
})

test("a pending result returns its images", async () => {
  expect(await photoPicker.getPendingImages()).toEqual(mockResult.assets)
})

test.each([null, { code: "ERR_FAILED", message: "Failed" }])(
  "the pending result %j returns no image",
  async (result) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(result)

    expect(await photoPicker.getPendingImages()).toEqual([])
  },
)
