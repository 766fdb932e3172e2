import * as ImagePicker from "expo-image-picker"
import type { PhotoPicker, PickedImage } from "./types"

function getImages(result: ImagePicker.ImagePickerResult): PickedImage[] {
  return result.assets ?? []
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
      return getImages(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }))
    }
    return getImages(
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
    return result && "assets" in result ? getImages(result) : []
  },
}
