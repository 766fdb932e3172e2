import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Chip, ChipRow } from "@/components/Chip"
import { Text } from "@/components/Text"
import { splitAtDifference } from "@/lib/cellSuggestions"

const MAX_MARKED_LENGTH = 3

/** Marks a small difference from `text`, such as one digit of a phone, which is easy to miss. */
function SuggestionText({ value, text }: { value: string; text: string }) {
  const [prefix, difference, suffix] = splitAtDifference(value, text)
  if (difference.length > MAX_MARKED_LENGTH) return value
  return (
    <>
      {prefix}
      <Text weight="bold" color="primary" className="underline">
        {difference}
      </Text>
      {suffix}
    </>
  )
}

interface SuggestionChipsProps {
  values: string[]
  /** The text in the field. */
  text: string
  onSelect: (value: string) => void
}

export function SuggestionChips({ values, text, onSelect }: SuggestionChipsProps) {
  const { t } = useTranslation()
  if (values.length === 0) return null
  return (
    <View className="-mx-4 -mb-1">
      <ChipRow>
        {text !== "" && (
          <Text variant="caption" color="textMuted" className="self-center">
            {t("editor.cell.or")}
          </Text>
        )}
        {values.map((value) => (
          <Chip key={value} label={value} onPress={() => onSelect(value)}>
            <SuggestionText value={value} text={text} />
          </Chip>
        ))}
      </ChipRow>
    </View>
  )
}
