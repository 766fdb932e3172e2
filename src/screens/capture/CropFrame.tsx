import { useTranslation } from "react-i18next"
import { View, type ViewProps } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { useSharedValue } from "react-native-reanimated"
import { moveCrop, resizeCrop, type CropEdge, type CropRect } from "@/lib/imageEdit"
import type { Size } from "@/lib/size"

const HANDLE_SIZE = 44
/** The frame extends this far around the image, because Android drops touches outside a parent. */
export const CROP_FRAME_MARGIN = HANDLE_SIZE / 2
const ACCESSIBILITY_STEP = 0.05

const HANDLES = {
  left: ["left"],
  top: ["top"],
  right: ["right"],
  bottom: ["bottom"],
  topLeft: ["top", "left"],
  topRight: ["top", "right"],
  bottomLeft: ["bottom", "left"],
  bottomRight: ["bottom", "right"],
} satisfies Record<string, CropEdge[]>

type HandleName = keyof typeof HANDLES

interface CropFrameProps {
  crop: CropRect
  /** The displayed size of the image. */
  size: Size
  onChange: (crop: CropRect) => void
}

export function CropFrame(props: CropFrameProps) {
  const { crop, size } = props
  const left = crop.left * size.width
  const top = crop.top * size.height
  const width = (crop.right - crop.left) * size.width
  const height = (crop.bottom - crop.top) * size.height
  return (
    <View className="absolute inset-0">
      <View
        className="border-scrim"
        style={{
          ...size,
          margin: CROP_FRAME_MARGIN,
          borderLeftWidth: left,
          borderTopWidth: top,
          borderRightWidth: (1 - crop.right) * size.width,
          borderBottomWidth: (1 - crop.bottom) * size.height,
        }}
      />
      <DragArea
        {...props}
        getDraggedCrop={moveCrop}
        className="absolute border-2 border-accent"
        style={{ left: left + CROP_FRAME_MARGIN, top: top + CROP_FRAME_MARGIN, width, height }}
      />
      {(Object.keys(HANDLES) as HandleName[]).map((name) => (
        <Handle key={name} name={name} {...props} />
      ))}
    </View>
  )
}

/** Returns the position of the handle's own edge on one axis, or else the middle of that axis. */
function getHandlePosition(crop: CropRect, edges: CropEdge[], axisEdges: [CropEdge, CropEdge]) {
  const edge = axisEdges.find((axisEdge) => edges.includes(axisEdge))
  return edge ? crop[edge] : (crop[axisEdges[0]] + crop[axisEdges[1]]) / 2
}

function Handle({ name, ...props }: CropFrameProps & { name: HandleName }) {
  const { t } = useTranslation()
  const { crop, size, onChange } = props
  const edges = HANDLES[name]
  return (
    <DragArea
      {...props}
      getDraggedCrop={(startCrop, deltaX, deltaY) => resizeCrop(startCrop, edges, deltaX, deltaY)}
      accessible
      role="slider"
      aria-label={t(`capture.handles.${name}`)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = ACCESSIBILITY_STEP * (nativeEvent.actionName === "increment" ? 1 : -1)
        onChange(resizeCrop(crop, edges, step, step))
      }}
      className="absolute items-center justify-center"
      style={{
        width: HANDLE_SIZE,
        height: HANDLE_SIZE,
        left: getHandlePosition(crop, edges, ["left", "right"]) * size.width,
        top: getHandlePosition(crop, edges, ["top", "bottom"]) * size.height,
      }}
    >
      <View
        className={`rounded-full border-2 border-accent bg-paper ${edges.length > 1 ? "h-6 w-6" : "h-4 w-4"}`}
      />
    </DragArea>
  )
}

interface DragAreaProps extends CropFrameProps, ViewProps {
  getDraggedCrop: (startCrop: CropRect, deltaX: number, deltaY: number) => CropRect
}

function DragArea({ crop, size, onChange, getDraggedCrop, ...viewProps }: DragAreaProps) {
  const startCrop = useSharedValue(crop)
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => startCrop.set(crop))
    .onUpdate(({ translationX, translationY }) =>
      onChange(
        getDraggedCrop(startCrop.get(), translationX / size.width, translationY / size.height),
      ),
    )
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  )
}
