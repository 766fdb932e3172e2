import { View } from "react-native"
import { shadows } from "@/theme/tokens"
import { Text } from "./Text"

const CELLS_BY_MODE = {
  orders: [["Ana Soto"], ["9 6118 7131"], ["Los Aromos 120"], ["Ñuñoa"], ["2 poleras"]],
  free: [
    ["Ítem", "Stock"],
    ["Gorros", "12"],
    ["Velas", "30"],
    ["Tazas", "8"],
    ["Bolsos", "5"],
  ],
}

interface NotebookIllustrationProps {
  mode: keyof typeof CELLS_BY_MODE
  width: number
}

export function NotebookIllustration({ mode, width }: NotebookIllustrationProps) {
  const lineHeight = width * 0.2
  return (
    <View
      aria-hidden
      className="rounded-lg bg-paper"
      style={[
        shadows.floating,
        { width, paddingVertical: lineHeight * 0.6, transform: [{ rotate: "4deg" }] },
      ]}
    >
      {CELLS_BY_MODE[mode].map((cells) => (
        <View key={cells[0]} className="flex-row border-b border-paperRule">
          {cells.map((text, index) => (
            <View key={text} className={index > 0 ? "flex-1 border-l border-paperRule" : "flex-1"}>
              <Text
                weight="handwriting"
                color="ink"
                allowFontScaling={false}
                numberOfLines={1}
                style={{ fontSize: width * 0.145, lineHeight, paddingLeft: width * 0.08 }}
              >
                {text}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}
