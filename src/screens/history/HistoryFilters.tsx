import { View } from "react-native"
import { Chip, ChipRow } from "@/components/Chip"
import { SearchField } from "@/components/SearchField"

export interface Filter<Category> {
  query: string
  category?: Category
}

export const EMPTY_FILTER = { query: "" }

interface HistoryFiltersProps<Category> {
  placeholder: string
  chips: { label: string; category?: Category }[]
  filter: Filter<Category>
  onChange: (filter: Filter<Category>) => void
}

export function HistoryFilters<Category extends string>({
  placeholder,
  chips,
  filter,
  onChange,
}: HistoryFiltersProps<Category>) {
  return (
    <View className="gap-2">
      <SearchField
        placeholder={placeholder}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        className="px-4"
      />
      <ChipRow>
        {chips.map(({ label, category }) => {
          const isSelected = category === filter.category
          return (
            <Chip
              key={category ?? ""}
              label={label}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, category: isSelected ? undefined : category })}
            />
          )
        })}
      </ChipRow>
    </View>
  )
}
