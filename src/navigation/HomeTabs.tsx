import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { AccountScreen } from "@/screens/account/AccountScreen"
import { FormsScreen } from "@/screens/forms/FormsScreen"
import { HistoryScreen } from "@/screens/history/HistoryScreen"
import { ScanScreen } from "@/screens/scan/ScanScreen"
import type { TabParams } from "./routes"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<TabParams>()

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Forms" component={FormsScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  )
}
