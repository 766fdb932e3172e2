import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller"
import { Portal } from "react-native-paper"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { scheduleOnRN } from "react-native-worklets"
import { MOTION_DURATION_MS } from "@/theme/tokens"
import { Text } from "./Text"

const ENTRY_DISTANCE = 320
const DISMISS_DISTANCE = 90
const TIMING = { duration: MOTION_DURATION_MS }

interface SheetProps {
  title: string
  subtitle?: string
  /** Sits at the end of the title line. */
  accessory?: ReactNode
  /** A row of buttons that stays visible while `children` scroll. */
  footer?: ReactNode
  onClose: () => void
  children?: ReactNode
}

/** A bottom sheet above every screen. It closes the keyboard. Render it while it should be open. */
export function Sheet(props: SheetProps) {
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  )
}

/**
 * A `Sheet` without its `Portal`. A portal forwards props one render late, which moves the cursor
 * of a controlled input, so a sheet with inputs keeps their state inside its own `Portal`.
 */
export function SheetPanel({ title, subtitle, accessory, footer, onClose, children }: SheetProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation()
  const offset = useSharedValue(ENTRY_DISTANCE)

  useEffect(() => {
    offset.set(withTiming(0, TIMING))
  }, [offset])

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, TIMING))
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose)
    })
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / ENTRY_DISTANCE }))
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(insets.bottom, -keyboardOffset.get()),
  }))

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      className="absolute inset-0 justify-end overflow-hidden"
      style={{ paddingTop: insets.top + 12 }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={() => onClose()}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <Animated.View style={[{ flexShrink: 1 }, panelStyle]}>
        <View role="dialog" aria-label={title} className="shrink rounded-t-sheet bg-surface">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-4 pb-3">
              <View className="mb-3 mt-2.5 h-1 w-9 self-center rounded-full bg-outline" />
              <View className="flex-row items-center gap-3">
                <View className="flex-1">
                  <Text variant="section" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="textMuted" numberOfLines={3}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                {accessory}
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName="gap-3 px-4 pb-3"
          >
            {children}
          </ScrollView>
          {footer ? <View className="flex-row flex-wrap gap-2.5 px-4 pb-3">{footer}</View> : null}
          <Animated.View style={spacerStyle} />
        </View>
      </Animated.View>
    </View>
  )
}
