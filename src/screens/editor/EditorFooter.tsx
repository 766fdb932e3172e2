import type { Table } from "@domain/tables"
import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { ScreenFooter } from "@/components/ScreenFooter"
import { exportTable } from "@/services/exportTable"
import { hideToast, showToast } from "@/services/toast"
import { useTableSave } from "./useTableSave"

export function EditorFooter({ table, isDirty }: { table: Table; isDirty: boolean }) {
  const { t } = useTranslation()
  const save = useTableSave(table.id)
  const download = useMutation({
    async mutationFn() {
      // Lets the spinner render before writing the workbook blocks the JavaScript thread.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))
      await exportTable(table)
    },
    onError: () => showToast({ type: "error", message: t("editor.exportFailed") }),
  })
  return (
    <ScreenFooter>
      <Button
        label={t("common.save")}
        isDisabled={!isDirty}
        isLoading={save.isPending}
        onPress={() => {
          hideToast()
          save.mutate()
        }}
        className="grow-[5]"
      />
      <Button
        icon="download"
        label={t("common.downloadExcel")}
        isDisabled={isDirty}
        isLoading={download.isPending}
        onPress={download.mutate}
        className="grow"
      />
    </ScreenFooter>
  )
}
