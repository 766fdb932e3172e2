import { normalizeFormContent } from "@domain/forms"
import { StackActions, useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionSheet } from "@/components/ActionSheet"
import { IconButton } from "@/components/IconButton"
import { getAdapters } from "@/services/adapters/registry"
import { deleteForm, type Form } from "@/services/forms"
import { showErrorToast } from "@/services/toast"
import { removeFormDraft } from "@/store/formDraftStore"
import { createEditDraft, createFormDraft } from "../templates"
import { DeleteDialog } from "./DeleteDialog"

/** The header's edit button and menu. */
export function FormActions({ form }: { form: Form }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [overlay, setOverlay] = useState<"menu" | "delete">()
  const closeOverlay = () => setOverlay(undefined)
  const openLink = () => getAdapters().links.openUrl(form.url).catch(showErrorToast)

  function duplicateForm() {
    const title = t("forms.detail.copyTitle", { title: form.title })
    const initialDraft = createFormDraft({ ...normalizeFormContent(form), title })
    navigation.dispatch(StackActions.replace("FormBuilder", { initialDraft }))
  }

  function leaveDeletedForm() {
    closeOverlay()
    removeFormDraft(form.id)
    navigation.goBack()
  }

  return (
    <>
      <IconButton
        icon="edit-2"
        label={t("forms.builder.editForm")}
        onPress={() => navigation.navigate("FormBuilder", { initialDraft: createEditDraft(form) })}
      />
      <IconButton
        icon="more-vertical"
        label={t("common.moreActions")}
        onPress={() => setOverlay("menu")}
      />
      {overlay === "menu" && (
        <ActionSheet
          title={form.title}
          actions={[
            { icon: "external-link", label: t("forms.detail.openLink"), onPress: openLink },
            { icon: "copy", label: t("forms.detail.duplicate"), onPress: duplicateForm },
            {
              icon: "trash-2",
              label: t("forms.detail.delete"),
              isDestructive: true,
              onPress: () => setOverlay("delete"),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === "delete" && (
        <DeleteDialog
          title={t("forms.detail.deleteTitle")}
          message={t("forms.detail.deleteMessage")}
          successMessage={t("forms.detail.deleted")}
          sendRequest={() => deleteForm(form.id)}
          onDeleted={leaveDeletedForm}
          onCancel={closeOverlay}
        />
      )}
    </>
  )
}
