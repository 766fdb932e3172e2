import { act, fireEvent, render, screen } from "@testing-library/react-native"
import type { ReactTestRendererNode } from "react-test-renderer"
import { App } from "./App"
import { createTemplateContent } from "./screens/forms/templates"
import type { Usage, User } from "./services/accounts"
import { apiClient } from "./services/apiClient"
import { ApiError } from "./services/apiError"
import { signOut, startSession } from "./store/sessionStore"
import { saveTable } from "./store/tableStore"
import { createOrderTable } from "./test/tableFactory"
import { installTestAdapters } from "./test/testAdapters"

jest.useFakeTimers()
jest.mock("expo-haptics")
jest.mock("./services/imageProcessing", () => ({
  measureImage: async () => ({ width: 1500, height: 2000 }),
  prepareUpload: async ({ uri }: { uri: string }) => uri,
}))

const UNSIGNED_TOKEN = "eyJhbGciOiJub25lIn0.e30."

const user = { id: "seller", email: "ana@example.com", plan: "demo", language: "en" } as User
const usage: Usage = {
  plan: "demo",
  planExpiresAt: null,
  scans: { used: 1, limit: 30 },
  activeForms: { used: 1, limit: 1 },
  savedTables: { used: 1, limit: 20 },
  scansResetAt: null,
}
const table = createOrderTable({ rowCount: 3 })
const firstOrder = table.rows[0].cells
const form = {
  ...createTemplateContent("delivery"),
  id: "form",
  title: "Pedidos de octubre",
  shopName: "",
  slug: "octubre",
  url: "https://example.com/f/octubre",
  status: "active",
  removedFields: [],
  submissionCount: 1,
  unreadCount: 0,
}
const submission = {
  id: "submission",
  sequence: 1,
  submittedAt: table.updatedAt,
  values: { [form.fields[0].id]: "Rosa Vera" },
}
const REPLIES_BY_URL: Record<string, unknown> = {
  "/forms": { forms: [form] },
  "/forms/form": form,
  "/forms/form/submissions": { submissions: [submission], submissionCount: 1, nextCursor: null },
}

/** A browser draws a string outside `Text`; a phone does not, and the test renderer accepts it. */
function findRawStrings(node: ReactTestRendererNode | null): string[] {
  if (typeof node === "string") return [node]
  return node?.type === "Text" ? [] : (node?.children ?? []).flatMap(findRawStrings)
}

function expectNoRawStrings(): void {
  expect([screen.toJSON()].flat().flatMap(findRawStrings)).toEqual([])
}

/** Presses the last match, since a sheet or dialog renders after the screen that it covers. */
async function pressControl(name: string, role = "button"): Promise<void> {
  const controls = await screen.findAllByRole(role, { name })
  expectNoRawStrings()
  await act(async () => fireEvent.press(controls[controls.length - 1]))
}

describe("on a phone", () => {
  beforeEach(async () => {
    jest.spyOn(apiClient, "get").mockImplementation(async (url) => ({ data: REPLIES_BY_URL[url] }))
    jest.spyOn(apiClient, "put").mockRejectedValue(new ApiError("network_error"))
    installTestAdapters({
      accounts: { getUser: async () => user, getUsage: async () => usage, signOut: async () => {} },
      billing: { listProducts: async () => [] },
      imageFiles: { store: async () => {}, getUri: async (fileName) => `file:///${fileName}` },
      photoPicker: {
        requestPermission: async () => true,
        pickImages: async () => [{ uri: "file:///photo.jpg" }],
      },
    })
    await startSession({ token: UNSIGNED_TOKEN, user })
    await saveTable(table)
    render(<App />)
    await act(() => jest.advanceTimersByTimeAsync(0))
  })

  afterEach(async () => {
    expectNoRawStrings()
    await act(signOut)
  })

  it("renders the capture and crop screens", async () => {
    await pressControl("Free Table")
    await pressControl("Camera")
    await pressControl("Crop")

    expect(await screen.findByRole("button", { name: "Done" })).toBeOnTheScreen()
  })

  it("renders each view of the editor", async () => {
    await pressControl(table.title)
    await pressControl("Cards")
    await pressControl("By district")
    await pressControl("Totals")

    expect(await screen.findAllByTestId("product-total")).not.toHaveLength(0)
  })

  it("renders the cell sheet and the unsaved-changes dialog", async () => {
    await pressControl(table.title)
    await pressControl(`Name: ${firstOrder.name}`)
    fireEvent.changeText(await screen.findByDisplayValue(firstOrder.name), "Rosa Vera")
    await pressControl("Done")
    await pressControl("Back")

    expect(await screen.findByText("Save your changes?")).toBeOnTheScreen()
  })

  it("renders History and a customer", async () => {
    await pressControl("History", "tab")
    await pressControl("Customers", "tab")
    await pressControl(firstOrder.name)

    expect(await screen.findByText(firstOrder.phone)).toBeOnTheScreen()
  })

  it("renders a form and its submission", async () => {
    await pressControl("Forms", "tab")
    await pressControl(form.title)
    await pressControl("Rosa Vera")

    expect(await screen.findByRole("button", { name: "Delete" })).toBeOnTheScreen()
  })

  it("renders the form builder and its preview", async () => {
    await pressControl("Forms", "tab")
    await pressControl(form.title)
    await pressControl("Edit form")
    await pressControl("District")
    await pressControl("Preview")

    expect(await screen.findByText("Choose an option")).toBeOnTheScreen()
  })

  it("renders the account screen and the plans", async () => {
    await pressControl("Account", "tab")
    await pressControl("Upgrade plan")

    expect(await screen.findAllByRole("radio")).toHaveLength(3)
  })
})
