import type { FormContent } from "@domain/forms"
import { t } from "i18next"
import { create } from "zustand"
import type { RecordStorage } from "@/services/recordStorage"
import { showToast } from "@/services/toast"
import type { AccountStore } from "./accountStore"

const STORAGE_KEY = "formDrafts"

export interface FormDraft {
  formId: string
  /** Whether the draft edits a form that the server already has. */
  isPublished: boolean
  content: FormContent
}

const useFormDraftStore = create<{ drafts: FormDraft[] }>(() => ({ drafts: [] }))

let storage: RecordStorage | undefined
let lastWrite: Promise<void> = Promise.resolve()

export const formDraftStore: AccountStore = {
  async open(accountStorage) {
    storage = accountStorage
    useFormDraftStore.setState({ drafts: (await storage.read<FormDraft[]>(STORAGE_KEY)) ?? [] })
  },
  async close() {
    storage = undefined
    useFormDraftStore.setState({ drafts: [] })
    await lastWrite
  },
}

function storeDrafts(drafts: FormDraft[]): void {
  const accountStorage = storage
  if (!accountStorage) return
  useFormDraftStore.setState({ drafts })
  lastWrite = lastWrite
    .then(() => accountStorage.write(STORAGE_KEY, drafts))
    .catch(() => showToast({ type: "error", message: t("forms.builder.draftNotSaved") }))
}

function listOtherDrafts(formId: string): FormDraft[] {
  return useFormDraftStore.getState().drafts.filter((draft) => draft.formId !== formId)
}

export function saveFormDraft(draft: FormDraft): void {
  storeDrafts([draft, ...listOtherDrafts(draft.formId)])
}

export function removeFormDraft(formId: string): void {
  storeDrafts(listOtherDrafts(formId))
}

export function findFormDraft(formId: string): FormDraft | undefined {
  return useFormDraftStore.getState().drafts.find((draft) => draft.formId === formId)
}

export function useHasFormDraft(formId: string): boolean {
  return useFormDraftStore(({ drafts }) => drafts.some((draft) => draft.formId === formId))
}

/** Most recently edited first. */
export function useFormDrafts(): FormDraft[] {
  return useFormDraftStore(({ drafts }) => drafts)
}
