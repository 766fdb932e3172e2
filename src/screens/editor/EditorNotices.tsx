import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Notice } from "@/components/Notice"
import { TableSyncNotice } from "@/components/TableSyncNotice"
import { countFlaggedCells, listFlaggedCells } from "@/lib/flags"
import type { EditorProps } from "./editorProps"
import { useDuplicateCount } from "./useDuplicateCount"

interface EditorNoticesProps extends EditorProps {
  isEditingCell: boolean
  isHidden: boolean
}

export function EditorNotices({ table, commands, isEditingCell, isHidden }: EditorNoticesProps) {
  const { t } = useTranslation()
  const duplicateCount = useDuplicateCount(table, isEditingCell || isHidden)
  if (isHidden) return null
  const flaggedCount = countFlaggedCells(table.rows)
  return (
    <View className="gap-1.5 px-4 pt-2">
      <TableSyncNotice
        tableId={table.id}
        onRestore={(version) => commands.applyEdit(() => version)}
      />
      {flaggedCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={t("editor.review.flaggedCount", { count: flaggedCount })}
          action={{
            label: t("editor.review.start"),
            onPress: () =>
              commands.openSheet({ type: "cell", address: listFlaggedCells(table)[0] }),
          }}
        />
      )}
      {duplicateCount > 0 && (
        <Notice
          tone="info"
          icon="copy"
          message={t("editor.duplicates.groupCount", { count: duplicateCount })}
          action={{
            label: t("editor.duplicates.compare"),
            onPress: () => commands.openSheet({ type: "duplicates" }),
          }}
        />
      )}
    </View>
  )
}
