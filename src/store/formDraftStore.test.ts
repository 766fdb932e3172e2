import { getAccountStorage } from "@/services/recordStorage"
import { showToast } from "@/services/toast"
import { installTestAdapters } from "@/test/testAdapters"
import {
  findFormDraft,
  formDraftStore,
  removeFormDraft,
  saveFormDraft,
  type FormDraft,
} from "./formDraftStore"

jest.mock("@/services/toast")

function createDraft(formId: string, title: string): FormDraft {
  return { formId, isPublished: false, content: { title, intro: "", shopName: "", fields: [] } }
}

async function reopenStore(userId = "ana") {
  await formDraftStore.close()
  await formDraftStore.open(getAccountStorage(userId))
}

beforeEach(async () => {
  installTestAdapters()
  await reopenStore()
})

it("restores the latest version of each draft", async () => {
  saveFormDraft(createDraft("a", "Tor"))
  saveFormDraft(createDraft("b", "Envíos"))
  saveFormDraft(createDraft("a", "Tortas"))
  await reopenStore()
  expect(["a", "b"].map((formId) => findFormDraft(formId)?.content.title)).toEqual([
    "Tortas",
    "Envíos",
  ])
})

it("does not restore a removed draft", async () => {
  saveFormDraft(createDraft("a", "Tortas"))
  removeFormDraft("a")
  await reopenStore()
  expect(findFormDraft("a")).toBeUndefined()
})

it("hides a draft from another account", async () => {
  saveFormDraft(createDraft("a", "Tortas"))
  await reopenStore("luis")
  expect(findFormDraft("a")).toBeUndefined()
})

it("reports a failed write and stores that draft with the next change", async () => {
  const storage = getAccountStorage("ana")
  jest.spyOn(storage, "write").mockRejectedValueOnce(new Error("Disk full"))
  await formDraftStore.open(storage)
  saveFormDraft(createDraft("a", "Tortas"))
  saveFormDraft(createDraft("b", "Envíos"))
  await reopenStore()
  expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ type: "error" }))
  expect(findFormDraft("a")).toBeDefined()
})
