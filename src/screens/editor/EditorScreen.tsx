import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/EmptyState"
import { ErrorState } from "@/components/ErrorState"
import { StackScreen } from "@/components/Screen"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import { ListSkeleton } from "@/components/Skeleton"
import type { ScreenProps } from "@/navigation/routes"
import { TableEditor } from "./TableEditor"
import { useLoadedDraft } from "./useLoadedDraft"

export function EditorScreen(props: ScreenProps<"Editor">) {
  return <TableLoader key={props.route.params.tableId} {...props} />
}

function TableLoader({ route, navigation }: ScreenProps<"Editor">) {
  const { t } = useTranslation()
  const { tableId, rowId } = route.params
  const { draft, isLoading, error, retry } = useLoadedDraft(tableId)
  if (draft) return <TableEditor draft={draft} targetRowId={rowId} />

  function renderStatus() {
    if (isLoading) return <ListSkeleton rowCount={6} />
    if (error) return <ErrorState error={error} onRetry={retry} />
    return (
      <EmptyState
        icon="trash-2"
        title={t("editor.missingTitle")}
        message={t("editor.missingMessage")}
        action={{ variant: "tonal", label: t("common.back"), onPress: navigation.goBack }}
      />
    )
  }

  return (
    <StackScreen title={t("editor.screenTitle")}>
      <ScreenScrollView>{renderStatus()}</ScreenScrollView>
    </StackScreen>
  )
}
