import { createStore, del, get, set } from "idb-keyval"
import { photoPicker } from "@/services/adapters/photoPicker"
import type { ImageFiles, PhotoPicker } from "@/services/adapters/types"

/** The picker opens the browser's file dialog; only the permission answer is simulated. */
export function createBrowserPhotoPicker(isPermissionGranted: boolean): PhotoPicker {
  return { ...photoPicker, requestPermission: async () => isPermissionGranted }
}

function getImageStore() {
  return createStore("anotao-images", "files")
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

export const browserImageFiles: ImageFiles = {
  store: async (uri, fileName) => set(fileName, await fetchBlob(uri), getImageStore()),
  remove: (fileName) => del(fileName, getImageStore()),
  getUri: async (fileName) =>
    URL.createObjectURL((await get(fileName, getImageStore())) ?? new Blob()),
  getByteCount: async (uri) => (await fetchBlob(uri)).size,
  appendToForm: async (form, fieldName, uri) =>
    form.append(fieldName, await fetchBlob(uri), "image.jpg"),
}
