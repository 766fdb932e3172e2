import { createNavigationContainerRef } from "@react-navigation/native"
import type { StackParams } from "./routes"

export const navigationRef = createNavigationContainerRef<StackParams>()
