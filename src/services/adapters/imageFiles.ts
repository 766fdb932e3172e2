import { Directory, File, Paths } from "expo-file-system"
import type { ImageFiles } from "./types"

function getDirectory(): Directory {
  return new Directory(Paths.document, "capture")
}

export const imageFiles: ImageFiles = {
  async store(uri, fileName) {
    getDirectory().create({ idempotent: true })
    await new File(uri).move(new File(getDirectory(), fileName))
  },
  async remove(fileName) {
    const file = new File(getDirectory(), fileName)
    if (file.exists) file.delete()
  },
  getUri: async (fileName) => new File(getDirectory(), fileName).uri,
  getByteCount: async (uri) => new File(uri).size,
  async appendToForm(form, fieldName, uri) {
    // React Native's FormData streams a `{ uri, name, type }` part; the DOM typings only know Blob.
    const part = { uri, name: new File(uri).name, type: "image/jpeg" }
    form.append(fieldName, part as unknown as Blob)
  },
}
