import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useEffect } from "react"
import { CodeEntryScreen } from "@/screens/auth/CodeEntryScreen"
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen"
import { useUser } from "@/store/sessionStore"
import { HomeTabs } from "./HomeTabs"
import { navigationRef } from "./navigationRef"
import type { StackParams } from "./routes"
import { runPendingAction } from "./signInGate"

const Stack = createNativeStackNavigator<StackParams>()

type RootStack = typeof Stack

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStack {}
}

export function RootNavigator() {
  const isSignedIn = useUser() !== null

  useEffect(() => {
    if (isSignedIn) runPendingAction()
    else if (navigationRef.isReady()) navigationRef.reset({ routes: [{ name: "Welcome" }] })
  }, [isSignedIn])

  return (
    <Stack.Navigator
      initialRouteName={isSignedIn ? "Home" : "Welcome"}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      {isSignedIn ? (
        <>{/* signed-in screens */}</>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
    </Stack.Navigator>
  )
}
