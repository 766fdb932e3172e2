import { memo, type Dispatch, type SetStateAction } from "react"
import { View } from "react-native"
import { Chip, ChipRow } from "@/components/Chip"
import { SearchField } from "@/components/SearchField"

export interface Filter {
  query: string
  /** A table source or a district. */
  category?: string
}

export const EMPTY_FILTER: Filter = { query: "" }

interface CategoryOption {
  label: string
  category?: string
}

interface CategoryChipProps extends CategoryOption {
  isSelected: boolean
  onChange: Dispatch<SetStateAction<Filter>>
}

const CategoryChip = memo(function CategoryChip({
  label,
  category,
  isSelected,
  onChange,
}: CategoryChipProps) {
  const toggleCategory = () =>
    onChange(({ query }) => (isSelected ? { query } : { query, category }))
  return <Chip label={label} isSelected={isSelected} onPress={toggleCategory} />
})

interface HistoryFiltersProps {
  placeholder: string
  chips: CategoryOption[]
  filter: Filter
  onChange: Dispatch<SetStateAction<Filter>>
}

export function HistoryFilters({ placeholder, chips, filter, onChange }: HistoryFiltersProps) {
  return (
    <View className="gap-2">
      <SearchField
        placeholder={placeholder}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        className="px-4"
      />
      <ChipRow>
        {chips.map((chip) => (
          <CategoryChip
            key={chip.category ?? ""}
            {...chip}
            isSelected={chip.category === filter.category}
            onChange={onChange}
          />
        ))}
      </ChipRow>
    </View>
  )
}
