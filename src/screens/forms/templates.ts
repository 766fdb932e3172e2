import { COMUNA_NAMES } from "@domain/comunas"
import {
  normalizeFormContent,
  type FieldType,
  type FormContent,
  type FormField,
} from "@domain/forms"
import type { ColumnRole } from "@domain/tables"
import { t } from "i18next"
import { compareKeys, getSortKey } from "@/lib/sortRows"
import { createId } from "@/services/createId"
import type { Form } from "@/services/forms"
import type { FormDraft } from "@/store/formDraftStore"

const TEMPLATE_ROLES = {
  delivery: ["name", "phone", "address", "district", "notes"],
  courier: ["name", "rut", "phone", "email", "address", "district", "notes"],
} satisfies Record<string, ColumnRole[]>

const TYPES_BY_ROLE: Partial<Record<ColumnRole, FieldType>> = {
  phone: "phone",
  district: "choice",
  products: "longtext",
  quantity: "number",
  notes: "longtext",
}

export type TemplateName = keyof typeof TEMPLATE_ROLES

export function listComunaOptions(): string[] {
  return COMUNA_NAMES.map((name) => ({ name, sortKey: getSortKey(name) }))
    .sort((left, right) => compareKeys(left.sortKey, right.sortKey))
    .map(({ name }) => name)
}

export function createBlankField(type: FieldType): FormField {
  return { id: createId(), label: "", type, required: false, options: [] }
}

export function createCommonField(role: ColumnRole): FormField {
  return {
    id: createId(),
    label: t(`common.columns.${role}`),
    type: TYPES_BY_ROLE[role] ?? "text",
    required: role !== "notes",
    options: role === "district" ? listComunaOptions() : [],
  }
}

export function createTemplateContent(name: TemplateName): Omit<FormContent, "shopName"> {
  return {
    title: t(`forms.templates.${name}.title`),
    intro: t(`forms.templates.${name}.intro`),
    fields: TEMPLATE_ROLES[name].map(createCommonField),
  }
}

export function createFormDraft(content: Partial<FormContent>): FormDraft {
  return {
    formId: createId(),
    isPublished: false,
    content: { title: "", intro: "", shopName: "", fields: [], ...content },
  }
}

export function createEditDraft(form: Form): FormDraft {
  return { formId: form.id, isPublished: true, content: normalizeFormContent(form) }
}
