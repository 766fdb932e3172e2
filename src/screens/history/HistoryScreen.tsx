import { TabScreen } from "@/components/Screen"

export function HistoryScreen() {
  return <TabScreen>{null}</TabScreen>
}
