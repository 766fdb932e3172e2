import { TabScreen } from "@/components/Screen"

export function FormsScreen() {
  return <TabScreen>{null}</TabScreen>
}
