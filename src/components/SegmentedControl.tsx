import { Pressable, View } from "react-native"
import { Text } from "./Text"

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-control bg-divider">
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 p-[3px] active:opacity-60"
          >
            <View
              className={`min-h-10 items-center justify-center rounded-[10px] ${isSelected ? "bg-surface" : "bg-divider"}`}
            >
              <Text
                weight={isSelected ? "semibold" : "regular"}
                color={isSelected ? "text" : "textMuted"}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
