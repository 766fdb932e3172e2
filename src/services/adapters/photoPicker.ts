import * as ImagePicker from "expo-image-picker"
import type { PhotoPicker } from "./types"

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri)
}

export const photoPicker: PhotoPicker = {
  async requestPermission(source) {
    const permission =
      source === "camera"
        ? await ImagePicker.requestCameraPermissionsAsync()
        : await ImagePicker.requestMediaLibraryPermissionsAsync()
    return permission.granted
  },
  async pickImages(source, maxCount) {
    if (source === "camera") {
      return getUris(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }))
    }
    return getUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    )
  },
  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync()
    return result && "assets" in result ? getUris(result) : []
  },
}
