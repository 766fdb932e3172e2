import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import type { Sharing } from "./types"

export const sharing: Sharing = {
  async shareFile({ fileName, mimeType, uti, bytes }) {
    // The receiving app can read the file after `shareAsync` resolves, so the next export removes it.
    const directory = new Directory(Paths.cache, "exports")
    if (directory.exists) directory.delete()
    directory.create()
    const file = new File(directory, fileName)
    file.create()
    file.write(bytes)
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: fileName })
  },
  async shareText(text) {
    await Share.share({ message: text })
  },
}
