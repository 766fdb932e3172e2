import { Text } from "./Text"

export function Wordmark({ size }: { size: number }) {
  return (
    <Text
      weight="handwriting"
      color="info"
      allowFontScaling={false}
      // Android clips a slanted glyph at the text's edge without the padding.
      className="px-3"
      style={{ fontSize: size, lineHeight: size * 1.25 }}
    >
      Anotao
    </Text>
  )
}
