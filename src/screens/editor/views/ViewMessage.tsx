import type { ComponentProps } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/EmptyState"
import type { IconName } from "@/components/Icon"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import type { EditorCommands } from "../useEditorState"

/** Takes the place of a view that has nothing to show. */
export function ViewMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScreenScrollView contentContainerStyle={{ paddingTop: 4 }}>
      <EmptyState {...props} />
    </ScreenScrollView>
  )
}

interface MissingColumnMessageProps {
  viewName: "districts" | "totals"
  icon: IconName
  commands: EditorCommands
}

export function MissingColumnMessage({ viewName, icon, commands }: MissingColumnMessageProps) {
  const { t } = useTranslation()
  return (
    <ViewMessage
      icon={icon}
      title={t(`editor.${viewName}.missingTitle`)}
      message={t(`editor.${viewName}.missingMessage`)}
      action={{
        variant: "tonal",
        label: t("editor.column.manage"),
        onPress: () => commands.openSheet({ type: "columnList" }),
      }}
    />
  )
}
