import { CODE_LENGTH } from "@domain/credentials"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"
import { Text } from "@/components/Text"

interface CodeInputProps {
  code: string
  hasError: boolean
  onChange: (code: string) => void
}

/** One box per digit, under a single transparent input that receives typing, paste and autofill. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation()
  const inactiveBorder = hasError ? "border-error" : "border-outline"
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-14 flex-1 items-center justify-center rounded-control bg-surface ${index === code.length ? "border-2 border-primary" : `border ${inactiveBorder}`}`}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.code")}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  )
}
