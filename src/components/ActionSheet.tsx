import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

export interface SheetAction {
  icon: IconName
  label: string
  onPress: () => void
  isDestructive?: boolean
}

interface ActionSheetProps {
  title: string
  subtitle?: string
  actions: SheetAction[]
  onClose: () => void
  /** Shown above the actions. */
  children?: ReactNode
}

/** A menu. Choosing an action calls `onClose`, then the action. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <View>
        {actions.map(({ icon, label, onPress, isDestructive }, index) => (
          <Pressable
            key={index}
            role="button"
            onPress={() => {
              sheetProps.onClose()
              onPress()
            }}
            className="min-h-12 flex-row items-center gap-3.5 active:opacity-50"
          >
            <Icon name={icon} color={isDestructive ? "error" : "primary"} />
            <Text
              variant="label"
              weight="medium"
              color={isDestructive ? "error" : "text"}
              className="flex-1"
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  )
}
