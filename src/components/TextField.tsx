import { useState, type ReactNode, type Ref } from "react"
import { TextInput, View, type TextInputProps } from "react-native"
import { useColors } from "@/theme/ThemeProvider"
import { fontFamilies, MAX_FONT_SCALE } from "@/theme/tokens"
import { Text } from "./Text"

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  leading?: ReactNode
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return "border-error"
  return isFocused ? "border-primary" : "border-outline"
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  className = "",
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text weight="semibold">{label}</Text>}
      <View
        className={`flex-row items-center rounded-control border bg-surface ${getBorderClass(Boolean(error), isFocused)}`}
      >
        {leading ? <View className="-mr-1 pl-3.5">{leading}</View> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          cursorColor={colors.primary}
          textAlignVertical={props.multiline ? "top" : "center"}
          className="min-h-12 min-w-0 flex-1 px-3.5 py-3"
          style={[
            {
              color: colors.text,
              fontFamily: fontFamilies.regular,
              fontSize: 16,
              outlineStyle: "solid",
              outlineWidth: 0,
            },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </Text>
  )
}
