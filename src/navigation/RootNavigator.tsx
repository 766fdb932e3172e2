import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useEffect } from "react"
import { PasswordScreen } from "@/screens/account/PasswordScreen"
import { CodeEntryScreen } from "@/screens/auth/CodeEntryScreen"
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen"
import { CaptureScreen } from "@/screens/capture/CaptureScreen"
import { CropScreen } from "@/screens/capture/CropScreen"
import { PasteOrderScreen } from "@/screens/capture/PasteOrderScreen"
import { PreviewScreen } from "@/screens/capture/PreviewScreen"
import { CustomerScreen } from "@/screens/customers/CustomerScreen"
import { EditorScreen } from "@/screens/editor/EditorScreen"
import { PhotoViewerScreen } from "@/screens/editor/photo/PhotoViewerScreen"
import { FormBuilderScreen } from "@/screens/forms/builder/FormBuilderScreen"
import { FormDetailScreen } from "@/screens/forms/detail/FormDetailScreen"
import { SubmissionsScreen } from "@/screens/forms/detail/SubmissionsScreen"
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

/** From iOS 26, a rightward drag anywhere goes back. These screens keep only the edge swipe. */
const DRAG_SCREEN_OPTIONS = { fullScreenGestureEnabled: false }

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
        <>
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Crop" component={CropScreen} options={DRAG_SCREEN_OPTIONS} />
          <Stack.Screen name="PasteOrder" component={PasteOrderScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />

          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Customer" component={CustomerScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={DRAG_SCREEN_OPTIONS}
          />
          <Stack.Screen name="FormBuilder" component={FormBuilderScreen} />
          <Stack.Screen name="FormDetail" component={FormDetailScreen} />
          <Stack.Screen name="Submissions" component={SubmissionsScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
    </Stack.Navigator>
  )
}
