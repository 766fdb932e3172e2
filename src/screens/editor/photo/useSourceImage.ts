import type { CellSource } from "@domain/tables"
import type { ImageLoadEventData } from "expo-image"
import { useMemo, useState } from "react"
import { getRotatedSize, type Size } from "@/lib/size"
import { apiClient, getAuthorizationHeaders } from "@/services/apiClient"

/** Stands in for the image's size until it has loaded. */
const PLACEHOLDER_SIZE: Size = { width: 1, height: 1 }

export type SourceImage = ReturnType<typeof useSourceImage>

/** Tracks the loading of one scanned image, which a `SourcePhoto` performs. */
export function useSourceImage({ scanId, imageIndex, rotation }: CellSource) {
  const [size, setSize] = useState<Size>()
  const [hasFailed, setHasFailed] = useState(false)
  const imageProps = useMemo(
    () => ({
      source: {
        uri: apiClient.getUri({ url: `/scans/${scanId}/images/${imageIndex}` }),
        headers: getAuthorizationHeaders(),
      },
      onLoad: ({ source: { width, height } }: ImageLoadEventData) =>
        setSize((knownSize) => knownSize ?? { width, height }),
      onError: () => setHasFailed(true),
    }),
    [scanId, imageIndex],
  )
  return {
    imageProps,
    uprightSize: getRotatedSize(size ?? PLACEHOLDER_SIZE, rotation),
    isLoaded: size !== undefined,
    hasFailed,
    retry: () => setHasFailed(false),
  }
}
