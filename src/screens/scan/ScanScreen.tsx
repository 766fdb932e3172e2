import { TabScreen } from "@/components/Screen"

export function ScanScreen() {
  return <TabScreen>{null}</TabScreen>
}
