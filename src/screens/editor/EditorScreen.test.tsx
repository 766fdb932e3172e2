import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { onlineManager, QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { notificationAsync } from "expo-haptics"
import { AppState } from "react-native"
import { PaperProvider } from "react-native-paper"
import { GridCell } from "@/components/grid/GridCell"
import type { StackParams } from "@/navigation/routes"
import { getAdapters } from "@/services/adapters/registry"
import { getAccountStorage } from "@/services/recordStorage"
import { showToast } from "@/services/toast"
import { draftStore } from "@/store/draftStore"
import { saveTable, tableStore } from "@/store/tableStore"
import { createOrderTable } from "@/test/tableFactory"
import { installTestAdapters } from "@/test/testAdapters"
import { EditorScreen } from "./EditorScreen"

jest.useFakeTimers()
jest.mock("expo-haptics")
jest.mock("@/services/toast")
jest.mock("@/components/grid/GridCell", () => ({
  GridCell: jest.fn(jest.requireActual("@/components/grid/GridCell").GridCell),
}))

const Stack = createNativeStackNavigator<StackParams>()
const table = createOrderTable({ rowCount: 5000 })
const firstPhoneLabel = `Phone: ${table.rows[0].cells.phone}`

function renderEditor(tableId = table.id) {
  const mutations = { networkMode: "always", gcTime: Infinity } as const
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations } })}>
      <NavigationContainer>
        <PaperProvider>
          <Stack.Navigator>
            <Stack.Screen name="Editor" component={EditorScreen} initialParams={{ tableId }} />
          </Stack.Navigator>
        </PaperProvider>
      </NavigationContainer>
    </QueryClientProvider>,
  )
}

async function pressButton(label: string) {
  const button = await screen.findByLabelText(label)
  await act(async () => fireEvent.press(button))
}

async function typeFirstPhone(text: string) {
  await pressButton(firstPhoneLabel)
  fireEvent.changeText(await screen.findByDisplayValue(table.rows[0].cells.phone), text)
}

beforeEach(async () => {
  jest.clearAllMocks()
  onlineManager.setOnline(false)
  installTestAdapters()
  await Promise.all(
    [tableStore, draftStore].map((store) => store.open(getAccountStorage("seller"))),
  )
  await saveTable(table)
})

afterEach(async () => {
  await Promise.all([draftStore.close(), tableStore.close()])
})

it("mounts only the rows near the viewport", async () => {
  renderEditor()
  expect((await screen.findAllByTestId("grid-row")).length).toBeLessThan(30)
})

it("re-renders only the edited row", async () => {
  renderEditor()
  await typeFirstPhone("9 5512 3344")
  const renderedLabels = () => jest.mocked(GridCell).mock.calls.map(([{ label }]) => label)
  const mountedLabels = new Set(renderedLabels())
  jest.mocked(GridCell).mockClear()

  await pressButton("Done")

  const phoneLabels = renderedLabels().filter((label) => label.startsWith("Phone"))
  expect(phoneLabels).toContain("Phone: +56955123344")
  expect(phoneLabels.filter((label) => mountedLabels.has(label))).toEqual([])
})

it("gives a phone cell the phone keypad", async () => {
  renderEditor()
  await typeFirstPhone("9")
  expect(screen.getByDisplayValue("9")).toHaveProp("inputMode", "tel")
})

it("stores typed text when the app goes to the background", async () => {
  renderEditor()
  await typeFirstPhone("9 5512 3344")

  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener)
  await act(async () => listeners.forEach((listener) => listener("background")))

  expect(screen.getByLabelText("Phone: +56955123344", { includeHiddenElements: true })).toBeTruthy()
})

it("gives haptic feedback and enables the download after a save", async () => {
  renderEditor()
  await typeFirstPhone("9 5512 3344")
  await pressButton("Done")

  await pressButton("Save")

  await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(1))
  expect(screen.getByLabelText("Download Excel")).toBeEnabled()
})

it("reports a failed save and keeps the edit", async () => {
  renderEditor()
  await typeFirstPhone("9 5512 3344")
  await pressButton("Done")
  jest.spyOn(getAdapters().storage, "setItem").mockRejectedValue(new Error("Disk full"))

  await pressButton("Save")

  const message = "We couldn't save. Your changes are still here."
  await waitFor(() => expect(showToast).toHaveBeenCalledWith({ type: "error", message }))
  expect(screen.getByLabelText("Phone: +56955123344")).toBeVisible()
  expect(screen.getByLabelText("Download Excel")).toBeDisabled()
})

it("says that a deleted table no longer exists", async () => {
  renderEditor("deleted")
  expect(await screen.findByText("This table no longer exists")).toBeVisible()
})
