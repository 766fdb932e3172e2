import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { DataGrid } from "@/components/grid/DataGrid"
import { Notice } from "@/components/Notice"
import { StackScreen } from "@/components/Screen"
import { ScreenFooter } from "@/components/ScreenFooter"
import type { ScreenProps } from "@/navigation/routes"
import { useDraftTable } from "@/store/draftStore"

export function PreviewScreen({ navigation, route }: ScreenProps<"Preview">) {
  const { t } = useTranslation()
  const { tableId, unclearHeaders } = route.params
  const table = useDraftTable(tableId)
  if (!table) return null

  const rowCount = t("common.rowCount", { count: table.rows.length })
  const columnCount = t("common.columnCount", { count: table.columns.length })
  return (
    <StackScreen title={t("capture.preview")} subtitle={`${rowCount} · ${columnCount}`}>
      {unclearHeaders.length > 0 && (
        <View className="px-4 py-3">
          <Notice
            tone="warning"
            icon="alert-circle"
            message={t("capture.unclearHeaders", {
              count: unclearHeaders.length,
              names: unclearHeaders.join(", "),
            })}
          />
        </View>
      )}
      <DataGrid columns={table.columns} rows={table.rows} />
      <ScreenFooter>
        <Button
          className="grow"
          label={t("common.continue")}
          onPress={() => navigation.replace("Editor", { tableId })}
        />
      </ScreenFooter>
    </StackScreen>
  )
}
