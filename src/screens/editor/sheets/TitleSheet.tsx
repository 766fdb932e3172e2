import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { SheetPanel } from "@/components/Sheet"
import { TextField } from "@/components/TextField"
import { MAX_NAME_LENGTH } from "@/lib/tableLimits"
import type { EditorProps } from "../editorProps"

/** Closing the sheet keeps a typed title. A blank one leaves the title as it was. */
export function TitleSheet({ table, commands }: EditorProps) {
  const { t } = useTranslation()
  const [typedTitle, setTypedTitle] = useState(table.title)

  function applyAndClose(): void {
    commands.applyEdit(({ title }) => ({ title: typedTitle.trim() || title }))
    commands.closeSheet()
  }

  return (
    <SheetPanel
      title={t("editor.rename")}
      footer={<Button label={t("common.done")} onPress={applyAndClose} className="grow" />}
      onClose={applyAndClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        isLabelHidden
        label={t("editor.title")}
        placeholder={table.title}
        value={typedTitle}
        onChangeText={setTypedTitle}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={applyAndClose}
      />
    </SheetPanel>
  )
}
