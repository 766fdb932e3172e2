import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { PaperProvider } from "react-native-paper"
import type { StackParams } from "@/navigation/routes"
import { ApiError } from "@/services/apiError"
import { createForm } from "@/services/forms"
import { getAccountStorage } from "@/services/recordStorage"
import { showErrorToast } from "@/services/toast"
import { findFormDraft, formDraftStore } from "@/store/formDraftStore"
import { installTestAdapters } from "@/test/testAdapters"
import { createBlankField, createCommonField, createFormDraft } from "../templates"
import { FormBuilderScreen } from "./FormBuilderScreen"

jest.mock("@/services/forms")
jest.mock("@/services/toast")
jest.mock("@/services/usage", () => ({ useUsageQuery: () => ({}) }))

const Stack = createNativeStackNavigator<StackParams>()

async function renderBuilder(fields = [createCommonField("name")]): Promise<string> {
  const initialDraft = createFormDraft({ title: "Tortas", fields })
  render(
    <QueryClientProvider
      client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}
    >
      <NavigationContainer>
        <PaperProvider>
          <Stack.Navigator>
            <Stack.Screen
              name="FormBuilder"
              component={FormBuilderScreen}
              initialParams={{ initialDraft }}
            />
          </Stack.Navigator>
        </PaperProvider>
      </NavigationContainer>
    </QueryClientProvider>,
  )
  await screen.findByLabelText("Publish")
  return initialDraft.formId
}

const pressPublish = () => act(async () => fireEvent.press(screen.getByLabelText("Publish")))

beforeEach(async () => {
  jest.clearAllMocks()
  installTestAdapters()
  await formDraftStore.open(getAccountStorage("seller"))
})

it("stores no draft of an untouched template", async () => {
  expect(findFormDraft(await renderBuilder())).toBeUndefined()
})

it("opens the first invalid field instead of publishing", async () => {
  await renderBuilder([createCommonField("name"), { ...createBlankField("choice"), label: "Size" }])
  await pressPublish()
  expect(screen.getByLabelText("Options, one per line")).toHaveProp("autoFocus", true)
  expect(createForm).not.toHaveBeenCalled()
})

it("keeps the draft, under the id that it sent, when publishing times out", async () => {
  jest.mocked(createForm).mockRejectedValue(new ApiError("timeout"))
  const formId = await renderBuilder()
  await act(async () => fireEvent.changeText(screen.getByLabelText("Title"), "Kuchen"))
  await pressPublish()
  await waitFor(() => expect(showErrorToast).toHaveBeenCalled())
  expect(createForm).toHaveBeenCalledWith(expect.objectContaining({ id: formId }))
  expect(findFormDraft(formId)?.content.title).toBe("Kuchen")
})
