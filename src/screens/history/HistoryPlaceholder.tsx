import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/EmptyState"
import { ErrorState } from "@/components/ErrorState"
import { ListSkeleton } from "@/components/Skeleton"
import { useIsOnline } from "@/services/connectivity"
import { refreshTableIndex, useTableIndexStore } from "@/store/tableIndexStore"
import { syncTables, useHasPulledTables, useSyncError } from "@/store/tableStore"

const SKELETON_ROW_COUNT = 5

interface HistoryPlaceholderProps {
  /** The group of strings to show. */
  subject: "history" | "customers"
  /** Whether the list's items come from the table index. */
  needsIndex: boolean
  /** Given when the list is empty only because of its filters. */
  onClearFilters?: () => void
}

/** Explains an empty list. Before the first pull, that is never "there are none". */
export function HistoryPlaceholder({
  subject,
  needsIndex,
  onClearFilters,
}: HistoryPlaceholderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasPulledTables = useHasPulledTables()
  const syncError = useSyncError()
  const isOnline = useIsOnline()
  const index = useTableIndexStore()
  if (needsIndex && index.error)
    return <ErrorState error={index.error} onRetry={refreshTableIndex} />
  if (needsIndex && !index.tables) return <ListSkeleton rowCount={SKELETON_ROW_COUNT} />
  if (onClearFilters) {
    return (
      <EmptyState
        icon="search"
        title={t(`${subject}.noResultsTitle`)}
        message={t(`${subject}.noResultsMessage`)}
        action={{ variant: "tonal", label: t("history.clearFilters"), onPress: onClearFilters }}
      />
    )
  }
  if (hasPulledTables) {
    return (
      <EmptyState
        icon={subject === "history" ? "clock" : "users"}
        title={t(`${subject}.emptyTitle`)}
        message={t(`${subject}.emptyMessage`)}
        action={{
          icon: "camera",
          label: t("history.scanOrders"),
          onPress: () => navigation.navigate("Capture", { mode: "orders" }),
        }}
      />
    )
  }
  if (syncError || !isOnline) return <ErrorState error={syncError} onRetry={syncTables} />
  return <ListSkeleton rowCount={SKELETON_ROW_COUNT} />
}
