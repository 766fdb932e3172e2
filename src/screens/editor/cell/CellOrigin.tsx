import type { Column, Row } from "@domain/tables"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Text } from "@/components/Text"
import { navigationRef } from "@/navigation/navigationRef"
import { SourceCrop } from "../photo/SourceCrop"

/** The part of the photo that a cell was read from, and why the cell is flagged. */
export function CellOrigin({ row, column }: { row: Row; column: Column }) {
  const { t } = useTranslation()
  const { source, flagReason = "unspecified" } = row.details?.[column.id] ?? {}
  const reason = row.lowConfidence.includes(column.id) && (
    <Text variant="caption" color="textMuted" className="flex-1">
      {t(`editor.review.reasons.${flagReason}`)}
    </Text>
  )
  if (!source) return reason && <View className="flex-row">{reason}</View>

  const openPhoto = () => navigationRef.navigate("PhotoViewer", { source })
  return (
    <View className="-mb-3">
      <SourceCrop
        key={`${source.scanId}/${source.imageIndex}`}
        source={source}
        onPress={openPhoto}
      />
      <View className="flex-row items-center justify-end gap-3">
        {reason}
        <Pressable
          role="button"
          onPress={openPhoto}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Text variant="caption" weight="semibold" color="primary">
            {t("editor.photo.open")}
          </Text>
        </Pressable>
      </View>
    </View>
  )
}
