import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Badge } from "@/components/Badge"
import { Button } from "@/components/Button"
import { Icon, type IconName } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"

interface ReviewProgressProps {
  number: number
  total: number
  onPrevious?: () => void
}

export function ReviewProgress({ number, total, onPrevious }: ReviewProgressProps) {
  const { t } = useTranslation()
  return (
    <View className="min-h-11 flex-row items-center">
      {onPrevious && (
        <View className="-ml-4 -mr-1">
          <IconButton icon="chevron-left" label={t("editor.cell.previous")} onPress={onPrevious} />
        </View>
      )}
      <Badge tone="warning" label={t("editor.review.position", { number, total })} />
    </View>
  )
}

interface ReviewButtonsProps {
  isLast: boolean
  onSkip: () => void
  onConfirm: () => void
}

export function ReviewButtons({ isLast, onSkip, onConfirm }: ReviewButtonsProps) {
  const { t } = useTranslation()
  return (
    <>
      <Button
        variant="tonal"
        label={t("editor.review.skip")}
        onPress={onSkip}
        className="min-w-[68px]"
      />
      <Button
        icon="check"
        label={t(isLast ? "editor.review.confirm" : "editor.review.confirmNext")}
        onPress={onConfirm}
        className="flex-1"
      />
    </>
  )
}

/** Disabled without `onPress`. */
function StepButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName
  label: string
  onPress?: () => void
}) {
  const background = onPress ? "bg-primaryContainer" : "bg-surfaceMuted"
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      className={`w-[68px] items-center justify-center rounded-control active:opacity-70 ${background}`}
    >
      <Icon name={icon} size={24} color={onPress ? "primary" : "outline"} />
    </Pressable>
  )
}

interface StepButtonsProps {
  onPrevious?: () => void
  onNext?: () => void
  onDone: () => void
}

export function StepButtons({ onPrevious, onNext, onDone }: StepButtonsProps) {
  const { t } = useTranslation()
  return (
    <>
      <StepButton icon="chevron-left" label={t("editor.cell.previous")} onPress={onPrevious} />
      <StepButton icon="chevron-right" label={t("editor.cell.next")} onPress={onNext} />
      <Button label={t("common.done")} onPress={onDone} className="flex-1" />
    </>
  )
}
