import { View } from "react-native"
import QRCode from "react-native-qrcode-svg"
import type Svg from "react-native-svg"
import { useColors } from "@/theme/ThemeProvider"

/** The light margin that scanners need, as a fraction of the code's size. */
const QUIET_ZONE = 0.08

interface LinkQrCodeProps {
  url: string
  size: number
  getRef?: (svg: Svg | null) => void
}

/** Dark on light in both colour schemes, since some cameras cannot read an inverted code. */
export function LinkQrCode({ url, size, getRef }: LinkQrCodeProps) {
  const colors = useColors()
  return (
    <View className="self-center overflow-hidden rounded-lg">
      <QRCode
        value={url}
        size={size}
        quietZone={size * QUIET_ZONE}
        color={colors.photoBackdrop}
        backgroundColor={colors.paper}
        getRef={getRef}
      />
    </View>
  )
}
