import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { Chip, ChipRow } from "@/components/Chip"
import { SearchField } from "@/components/SearchField"

const VIEW_NAMES = ["grid", "cards", "districts", "totals"] as const

export type ViewName = (typeof VIEW_NAMES)[number]

interface EditorToolbarProps {
  viewName: ViewName
  onViewChange: (viewName: ViewName) => void
  /** Undefined while the search field is closed. */
  query: string | undefined
  onQueryChange: (query: string | undefined) => void
}

export const EditorToolbar = memo(function EditorToolbar({
  viewName,
  onViewChange,
  query,
  onQueryChange,
}: EditorToolbarProps) {
  const { t } = useTranslation()
  if (query !== undefined) {
    return (
      <View className="flex-row items-center gap-1 py-2 pl-4 pr-1">
        <SearchField
          autoFocus
          placeholder={t("editor.search")}
          value={query}
          onChangeText={onQueryChange}
          className="flex-1"
        />
        <Button
          isCompact
          variant="text"
          label={t("common.done")}
          onPress={() => onQueryChange(undefined)}
        />
      </View>
    )
  }
  return (
    <View className="pb-2 pt-1">
      <ChipRow>
        <Chip
          isIconOnly
          icon="search"
          label={t("editor.search")}
          onPress={() => onQueryChange("")}
        />
        {VIEW_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`editor.views.${name}`)}
            isSelected={name === viewName}
            onPress={() => onViewChange(name)}
          />
        ))}
      </ChipRow>
    </View>
  )
})
