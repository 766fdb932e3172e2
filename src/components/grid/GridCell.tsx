import { Pressable, View } from "react-native"
import { Icon } from "../Icon"
import { Text } from "../Text"

interface GridCellProps {
  text: string
  /** The accessible name of a pressable cell. */
  label: string
  width: number
  isFlagged: boolean
  isEmphasized: boolean
  onPress?: () => void
}

export function GridCell({ text, label, width, isFlagged, isEmphasized, onPress }: GridCellProps) {
  const background = isFlagged ? "bg-warningContainer" : "bg-transparent"
  const className = `flex-row items-center gap-1 border-r border-divider px-2.5 ${background}`
  const content = (
    <>
      <Text
        variant="cell"
        weight={isEmphasized ? "medium" : "regular"}
        color={isFlagged ? "warning" : "text"}
        numberOfLines={2}
        className="shrink"
      >
        {text}
      </Text>
      {isFlagged && <Icon name="alert-circle" size={13} color="warning" />}
    </>
  )
  if (!onPress) {
    return (
      <View className={className} style={{ width }}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${className} active:bg-primaryContainer`}
      style={{ width }}
    >
      {content}
    </Pressable>
  )
}
