import NetInfo from "@react-native-community/netinfo"
import type { Connectivity } from "./types"

export const connectivity: Connectivity = {
  subscribe(listener) {
    // The default reachability check would call a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false))
  },
}
