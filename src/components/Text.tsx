import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { useColors } from "@/theme/ThemeProvider"
import { fontFamilies, MAX_FONT_SCALE, textStyles, type ColorName } from "@/theme/tokens"

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles
  weight?: keyof typeof fontFamilies
  color?: ColorName
}

export function Text({ variant = "body", weight, color = "text", style, ...props }: TextProps) {
  const colors = useColors()
  const isHeading = variant === "title" || variant === "section"
  return (
    <NativeText
      role={isHeading ? "heading" : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        variant === "cell" && { fontVariant: ["tabular-nums"] },
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  )
}
