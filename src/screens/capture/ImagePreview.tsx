import { Image } from "expo-image"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

interface ImagePreviewProps {
  uri: string
  /** Floats over the lower edge of the image. */
  children: ReactNode
}

export function ImagePreview({ uri, children }: ImagePreviewProps) {
  return (
    <View className="min-h-40 grow justify-end overflow-hidden rounded-card bg-divider p-2">
      <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  )
}
