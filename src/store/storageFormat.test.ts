import { onlineManager } from "@tanstack/react-query"
import { renderHook, waitFor } from "@testing-library/react-native"
import { getLanguage } from "@/locales/i18n"
import { apiClient } from "@/services/apiClient"
import { ApiError } from "@/services/apiError"
import { restoreLanguage } from "@/services/language"
import fixture from "@/test/fixtures/storageVersion1.json"
import { installTestAdapters } from "@/test/testAdapters"
import { getBatch } from "./captureStore"
import { useUnsavedDrafts } from "./draftStore"
import { useFormDrafts } from "./formDraftStore"
import { restoreSession, signOut, useSessionStore } from "./sessionStore"
import { loadSavedTable, syncTables, useTableStore } from "./tableStore"

// The fixture is what phones hold. When a record's shape changes, add a migration; never edit it.

const getPendingImages = jest.fn(async () => [])
const getSummaries = () => useTableStore.getState().summaries

function readHook<Value>(useValue: () => Value): Value {
  const { result, unmount } = renderHook(useValue)
  unmount()
  return result.current
}

function connectToFailingServer() {
  const error = new ApiError("network_error")
  const put = jest.spyOn(apiClient, "put").mockRejectedValue(error)
  const post = jest.spyOn(apiClient, "post").mockRejectedValue(error)
  onlineManager.setOnline(true)
  return { put, post }
}

beforeEach(async () => {
  const { storage, secureStorage } = installTestAdapters({
    accounts: { signOut: async () => undefined },
    imageFiles: { getUri: async (fileName) => `file:///current/${fileName}` },
    photoPicker: { getPendingImages },
  })
  await secureStorage.setItem("token", fixture.secureStorage.token)
  for (const [key, record] of Object.entries(fixture.storage)) {
    await storage.setItem(key, JSON.stringify(record))
  }
  jest.clearAllMocks()
  onlineManager.setOnline(false)
  await Promise.all([restoreLanguage(), restoreSession()])
})

afterEach(signOut)

describe("a phone at format version 1", () => {
  it("keeps its session and language", () => {
    expect(useSessionStore.getState().user?.email).toBe("tienda@example.com")
    expect(getLanguage()).toBe("es")
  })

  it("lists its tables with their sync state, without the one awaiting deletion", () => {
    expect(getSummaries()).toMatchObject([
      { title: "Pedidos", source: "orders", syncState: "synced", rowCount: 1, flaggedCount: 1 },
      { title: "Feria", source: "free", syncState: "pending" },
      { title: "Envíos", source: "form", syncState: "refused", refusal: "limitReached" },
    ])
  })

  it("opens a table with its flags, alternatives and sources", async () => {
    expect(await loadSavedTable(getSummaries()[0].id)).toMatchObject({
      columns: [{ name: "Nombre" }, { name: "Teléfono", kind: "phone", role: "phone" }],
      rows: [
        {
          cells: { c0: "Patricia Ríos", c1: "+56939863477" },
          lowConfidence: ["c1"],
          details: { c1: { alternatives: ["+56939863977"], source: { rotation: 90 } } },
        },
      ],
    })
  })

  it("opens a version that lost a conflict", async () => {
    const [{ id, losingVersions }] = getSummaries()
    const table = await loadSavedTable(id, losingVersions[0].versionId)
    expect(table?.rows[0].cells).toEqual({ c0: "Patricio Ríos" })
  })

  it("sends its queued save", async () => {
    const { put } = connectToFailingServer()
    await syncTables()
    expect(put.mock.calls[0][1]).toMatchObject({ rows: [{ cells: { c0: "Ana Sandoval" } }] })
  })

  it("restores a draft with its latest edit", () => {
    expect(readHook(useUnsavedDrafts)).toMatchObject([
      {
        title: "Feria del sábado",
        rows: [{ cells: { c0: "Ana María" } }],
        baseVersionIds: [getSummaries()[1].versionId],
      },
    ])
  })

  it("restores a capture batch", () => {
    expect(getBatch("orders")).toMatchObject({
      isSubmitted: true,
      images: [
        {
          edit: { rotation: 90, crop: { top: 0.1 } },
          upload: { uri: "file:///current/upload.jpg" },
        },
      ],
    })
  })

  it("asks for the result of the picker that was open", () => {
    expect(getPendingImages).toHaveBeenCalledTimes(1)
  })

  it("restores a form draft", () => {
    expect(readHook(useFormDrafts)).toMatchObject([
      {
        content: {
          title: "Datos de envío",
          fields: [{ label: "Aroma", options: ["Lavanda", "Vainilla"] }],
        },
      },
    ])
  })

  it("sends its stored receipt", async () => {
    const { post } = connectToFailingServer()
    await waitFor(() =>
      expect(post).toHaveBeenCalledWith("/purchases", { receipt: "store-receipt" }),
    )
  })
})
