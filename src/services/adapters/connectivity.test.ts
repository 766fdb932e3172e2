import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"
import { connectivity } from "./connectivity"

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
)

test.each([
  [true, true],
  [false, false],
  [null, true],
])("isConnected %s is reported as isOnline %s", (isConnected, expected) => {
  const listener = jest.fn()
  connectivity.subscribe(listener)
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!

  emitState({ isConnected } as NetInfoState)

  expect(listener).toHaveBeenCalledWith(expected)
})
