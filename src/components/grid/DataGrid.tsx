import type { Column, Row } from "@domain/tables"
import { Fragment, useCallback, useMemo, useState, type ReactElement } from "react"
import { Animated, useWindowDimensions } from "react-native"
import { RecyclingList } from "../RecyclingList"
import { GridHeader } from "./GridHeader"
import { GridRow, type RowHandlers } from "./GridRow"
import { PinnedView } from "./PinnedView"
import { useGridLayout } from "./useGridLayout"
import { useScrollToRow, type RowFocus } from "./useScrollToRow"

export interface DataGridProps extends RowHandlers {
  columns: Column[]
  rows: Row[]
  hasRowNumbers?: boolean
  /** Mounts every row and takes their height, for a few rows inside a vertically scrolling screen. */
  isEmbedded?: boolean
  /** Row numbers by row id, for when `rows` is part of a table. Defaults to each row's position. */
  rowNumbers?: Map<string, number>
  /** The row to highlight and scroll to. */
  focus?: RowFocus
  /** Follows the last row and does not scroll horizontally. */
  footer?: ReactElement
  onColumnPress?: (column: Column) => void
  onEndReached?: () => void
}

export function getRowKey(row: Row): string {
  return row.id
}

/** A virtualised grid that scrolls both ways. It fills its parent, which must have a bounded height. */
export function DataGrid({
  columns,
  rows,
  hasRowNumbers = true,
  isEmbedded = false,
  rowNumbers,
  focus,
  footer,
  onCellPress,
  onRowPress,
  onColumnPress,
  onEndReached,
}: DataGridProps) {
  // A phone can draw a frame before `onLayout` reports the actual width.
  const [viewportWidth, setViewportWidth] = useState(useWindowDimensions().width)
  const [scrollX] = useState(() => new Animated.Value(0))
  const maxRowNumber = hasRowNumbers ? (rowNumbers?.size ?? rows.length) : undefined
  const layout = useGridLayout({ columns, rows, maxRowNumber, minWidth: viewportWidth })
  const scrollProps = useScrollToRow(rows, focus)

  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  )
  const renderRow = useCallback(
    ({ item: row, index }: { item: Row; index: number }) => (
      <GridRow
        row={row}
        rowNumber={rowNumbers?.get(row.id) ?? index + 1}
        layout={layout}
        scrollX={scrollX}
        isHighlighted={row.id === focus?.rowId}
        onCellPress={onCellPress}
        onRowPress={onRowPress}
      />
    ),
    [rowNumbers, layout, scrollX, focus, onCellPress, onRowPress],
  )

  return (
    <Animated.ScrollView
      testID="grid"
      horizontal
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={handleScroll}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={isEmbedded ? { flexGrow: 0 } : { flex: 1 }}
      contentContainerStyle={{ flexDirection: "column", width: layout.totalWidth }}
    >
      <GridHeader layout={layout} scrollX={scrollX} onColumnPress={onColumnPress} />
      {isEmbedded ? (
        rows.map((row, index) => (
          <Fragment key={row.id}>{renderRow({ item: row, index })}</Fragment>
        ))
      ) : (
        <RecyclingList
          {...scrollProps}
          data={rows}
          // FlashList does not render an item again when only its index, and so its number, changes.
          extraData={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={onEndReached}
          ListFooterComponent={
            footer ? (
              <PinnedView scrollX={scrollX} width={viewportWidth}>
                {footer}
              </PinnedView>
            ) : null
          }
        />
      )}
    </Animated.ScrollView>
  )
}
