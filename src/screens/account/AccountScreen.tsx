import { TabScreen } from "@/components/Screen"

export function AccountScreen() {
  return <TabScreen>{null}</TabScreen>
}
