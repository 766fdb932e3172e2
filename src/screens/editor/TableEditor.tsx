import { useState } from "react"
import { useTranslation } from "react-i18next"
import { IconButton } from "@/components/IconButton"
import { StackScreen } from "@/components/Screen"
import { isDraftDirty, type Draft } from "@/lib/draft"
import { getTableTitle } from "@/lib/tableTitle"
import { EditorFooter } from "./EditorFooter"
import { EditorNotices } from "./EditorNotices"
import { EditorToolbar, type ViewName } from "./EditorToolbar"
import { LeaveGuard } from "./LeaveGuard"
import { ActiveSheet } from "./sheets/ActiveSheet"
import { useAppendedRowFocus } from "./useAppendedRowFocus"
import { useEditorState, type EditorCommands } from "./useEditorState"
import { useRowSearch } from "./useRowSearch"
import { ActiveView } from "./views/ActiveView"

function HeaderActions({ draft, commands }: { draft: Draft; commands: EditorCommands }) {
  const { t } = useTranslation()
  // Redo appears on the far side, so that Undo stays under the thumb that is pressing it.
  return (
    <>
      {draft.redoStack.length > 0 && (
        <IconButton icon="corner-up-right" label={t("editor.redo")} onPress={commands.redoEdit} />
      )}
      <IconButton
        icon="corner-up-left"
        label={t("common.undo")}
        isDisabled={draft.undoStack.length === 0}
        onPress={commands.undoEdit}
      />
      <IconButton
        icon="more-vertical"
        label={t("common.moreActions")}
        onPress={() => commands.openSheet({ type: "menu" })}
      />
    </>
  )
}

export function TableEditor({ draft, targetRowId }: { draft: Draft; targetRowId?: string }) {
  const { t } = useTranslation()
  const { table } = draft
  const { sheet, focus, query, commands } = useEditorState(table.id, targetRowId)
  const [viewName, setViewName] = useState<ViewName>("grid")
  const { rows, appliedQuery } = useRowSearch(table.rows, query)
  useAppendedRowFocus(table.rows, commands)

  const isDirty = isDraftDirty(draft)
  const rowCountText =
    rows === table.rows
      ? t("common.rowCount", { count: rows.length })
      : t("editor.matchCount", { count: rows.length, total: table.rows.length })
  return (
    <StackScreen
      title={getTableTitle(table)}
      subtitle={`${rowCountText} · ${t(isDirty ? "editor.unsaved" : "editor.saved")}`}
      titleAction={{
        hint: t("editor.rename"),
        onPress: () => commands.openSheet({ type: "title" }),
      }}
      actions={<HeaderActions draft={draft} commands={commands} />}
    >
      <EditorNotices
        table={table}
        commands={commands}
        isEditingCell={sheet?.type === "cell"}
        isHidden={query !== undefined}
      />
      <EditorToolbar
        viewName={viewName}
        onViewChange={setViewName}
        query={query}
        onQueryChange={commands.setQuery}
      />
      <ActiveView
        viewName={viewName}
        table={table}
        commands={commands}
        rows={rows}
        query={appliedQuery}
        focus={focus}
      />
      <EditorFooter table={table} isDirty={isDirty} />
      {sheet && (
        <ActiveSheet key={JSON.stringify(sheet)} sheet={sheet} table={table} commands={commands} />
      )}
      <LeaveGuard tableId={table.id} isDirty={isDirty} />
    </StackScreen>
  )
}
