import { waitFor } from "@testing-library/react-native"
import { getAccountStorage } from "@/services/recordStorage"
import { installTestAdapters } from "@/test/testAdapters"
import {
  captureAccountStore,
  ensureScanId,
  getBatch,
  moveImage,
  pickImages,
  removeImage,
} from "./captureStore"

jest.mock("@/services/imageProcessing", () => ({
  measureImage: async () => ({ width: 300, height: 400 }),
  prepareUpload: async ({ uri }: { uri: string }) => uri,
}))

const storedFileNames = new Set<string>()
const photoPicker = { pickImages: jest.fn(), getPendingImages: async () => [{ uri: "pending" }] }
let appDirectory: string

async function restartApp() {
  await captureAccountStore.close()
  await captureAccountStore.open(getAccountStorage("ana"))
}

beforeEach(async () => {
  appDirectory = "first-install"
  storedFileNames.clear()
  photoPicker.pickImages.mockReset().mockResolvedValue([{ uri: "first" }, { uri: "second" }])
  installTestAdapters({
    photoPicker,
    imageFiles: {
      store: async (_uri, fileName) => void storedFileNames.add(fileName),
      remove: async (fileName) => void storedFileNames.delete(fileName),
      getUri: async (fileName) => `${appDirectory}/${fileName}`,
    },
  })
  await restartApp()
})

test("a photo taken while Android killed the app joins the batch that asked for it", async () => {
  photoPicker.pickImages.mockReturnValue(new Promise(() => {}))
  void pickImages("free", "camera")
  await waitFor(() => expect(photoPicker.pickImages).toHaveBeenCalled())

  await restartApp()

  expect(getBatch("free").images).toHaveLength(1)
})

test("stored images are found after the app's directory moves", async () => {
  await pickImages("orders", "library")
  appDirectory = "after-update"

  await restartApp()

  expect(getBatch("orders").images[0].upload.uri).toMatch(/^after-update\//)
})

test("an unchanged batch keeps its scan id across a restart", async () => {
  await pickImages("orders", "library")
  const scanId = await ensureScanId("orders")

  await restartApp()

  expect(await ensureScanId("orders")).toBe(scanId)
})

test("a reordered batch gets a new scan id", async () => {
  await pickImages("orders", "library")
  const scanId = await ensureScanId("orders")

  await moveImage("orders", 0, 1)

  expect(await ensureScanId("orders")).not.toBe(scanId)
})

test("removing an image deletes only its file", async () => {
  await pickImages("orders", "library")
  const [removedImage, keptImage] = getBatch("orders").images

  await removeImage("orders", removedImage.id)

  expect([...storedFileNames]).toEqual([keptImage.original.fileName])
})
