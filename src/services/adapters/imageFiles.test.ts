import { File, Paths } from "expo-file-system"
import { imageFiles } from "./imageFiles"

async function storeImage(fileName: string): Promise<string> {
  const pickedFile = new File(Paths.cache, "picked.jpg")
  pickedFile.create()
  pickedFile.write(new Uint8Array(12))
  await imageFiles.store(pickedFile.uri, fileName)
  return imageFiles.getUri(fileName)
}

test("a stored image moves from the cache to the documents directory", async () => {
  const uri = await storeImage("moved.jpg")

  expect(uri).toContain(Paths.document.uri)
  expect(await imageFiles.getByteCount(uri)).toBe(12)
})

test("a removed image no longer exists", async () => {
  const uri = await storeImage("removed.jpg")

  await imageFiles.remove("removed.jpg")

  expect(new File(uri).exists).toBe(false)
})

test("removing a missing image succeeds", async () => {
  await expect(imageFiles.remove("missing.jpg")).resolves.toBeUndefined()
})

test("an upload part has the uri, name and type that Android requires", async () => {
  const append = jest.fn()
  const uri = await storeImage("upload.jpg")

  await imageFiles.appendToForm({ append } as unknown as FormData, "images", uri)

  expect(append).toHaveBeenCalledWith("images", { uri, name: "upload.jpg", type: "image/jpeg" })
})
