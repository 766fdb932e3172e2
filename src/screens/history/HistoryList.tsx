import type { FlashListProps } from "@shopify/flash-list"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { RefreshControl, View } from "react-native"
import { Notice } from "@/components/Notice"
import { RecyclingList } from "@/components/RecyclingList"
import { Text } from "@/components/Text"
import { checkConnection, useIsOnline } from "@/services/connectivity"
import { syncTables, useSyncError } from "@/store/tableStore"
import { useColors } from "@/theme/ThemeProvider"
import { GUTTER } from "@/theme/tokens"

const CONTENT_STYLE = { paddingBottom: GUTTER }
/** Anchoring the first visible row would scroll the search field away as the results change. */
const NO_SCROLL_ANCHOR = { disabled: true }

interface HistoryListProps<Item> extends Pick<FlashListProps<Item>, "renderItem" | "getItemType"> {
  items: Item[]
  segmentControl: ReactNode
  /** Sits at the end of the title line. */
  action?: ReactNode
  filters: ReactNode
  /** Shown while there are no items. */
  placeholder: ReactNode
}

/** The frame of both segments. Its header scrolls with the items, to leave room on a small phone. */
export function HistoryList<Item extends { key: string }>({
  items,
  segmentControl,
  action,
  filters,
  placeholder,
  ...listProps
}: HistoryListProps<Item>) {
  const { t } = useTranslation()
  const colors = useColors()
  const isOnline = useIsOnline()
  const hasSyncFailed = useSyncError() !== null
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshTables() {
    setIsRefreshing(true)
    checkConnection()
    await syncTables()
    setIsRefreshing(false)
  }

  const header = (
    <View className="gap-3 pb-2 pt-2">
      <View className="gap-1 px-4">
        <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between">
          <Text variant="title">{t("history.title")}</Text>
          {action}
        </View>
        {segmentControl}
      </View>
      {hasSyncFailed && isOnline && !isRefreshing && items.length > 0 && (
        <View className="px-4">
          <Notice
            tone="info"
            icon="cloud-off"
            message={t("sync.failed")}
            action={{ label: t("common.retry"), onPress: refreshTables }}
          />
        </View>
      )}
      {filters}
    </View>
  )

  return (
    <RecyclingList
      {...listProps}
      data={items}
      keyExtractor={({ key }) => key}
      ListHeaderComponent={header}
      ListEmptyComponent={<View className="px-4 pt-1">{placeholder}</View>}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshTables}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  )
}
