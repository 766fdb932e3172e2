import { normalizeFormContent, type FormContent, type FormStatus } from "@domain/forms"
import { useRef, useState } from "react"
import { FormProvider, type FieldErrors } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { Button } from "@/components/Button"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { IconButton } from "@/components/IconButton"
import { Notice } from "@/components/Notice"
import { StackScreen } from "@/components/Screen"
import { ScreenFooter } from "@/components/ScreenFooter"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import type { ScreenProps } from "@/navigation/routes"
import { checkConnection } from "@/services/connectivity"
import { removeFormDraft, useHasFormDraft } from "@/store/formDraftStore"
import { FieldList } from "./FieldList"
import { HeadingFields } from "./HeadingFields"
import { LimitNotice } from "./LimitNotice"
import { PreviewSheet } from "./PreviewSheet"
import { useBuilderForm } from "./useBuilderForm"
import { usePublishing } from "./usePublishing"

export function FormBuilderScreen({ navigation, route }: ScreenProps<"FormBuilder">) {
  const { t } = useTranslation()
  const { initialDraft } = route.params
  const { formId, isPublished } = initialDraft
  const form = useBuilderForm(initialDraft)
  const publishing = usePublishing(initialDraft)
  const hasDraft = useHasFormDraft(formId)
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const [expandedFieldId, setExpandedFieldId] = useState<string>()
  const [previewContent, setPreviewContent] = useState<FormContent>()
  const [isDiscarding, setIsDiscarding] = useState(false)

  /** An invalid input scrolls into view by taking the focus, once it is mounted. */
  function revealErrors(errors: FieldErrors<FormContent>) {
    if (errors.title || errors.intro || errors.shopName) return
    if (errors.fields?.root) scrollViewRef.current?.scrollToEnd()
    setExpandedFieldId(form.getValues("fields").find((_, index) => errors.fields?.[index])?.id)
  }

  function publish(status?: FormStatus) {
    return form.handleSubmit((content) => {
      Keyboard.dismiss()
      if (!checkConnection()) return
      publishing.mutate(
        { ...content, status },
        { onSuccess: () => navigation.popTo("FormDetail", { formId }) },
      )
    }, revealErrors)()
  }

  function openPreview() {
    setPreviewContent(normalizeFormContent(form.getValues()))
  }

  function discardDraft() {
    setIsDiscarding(false)
    removeFormDraft(formId)
    navigation.goBack()
  }

  return (
    <StackScreen
      title={t(isPublished ? "forms.builder.editForm" : "forms.newForm")}
      subtitle={t(hasDraft ? "forms.builder.draftSaved" : "forms.smartTable")}
      actions={
        hasDraft && (
          <IconButton
            icon="trash-2"
            label={t("forms.builder.discard")}
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
    >
      <FormProvider {...form}>
        <ScreenScrollView ref={scrollViewRef}>
          {isPublished && (
            <Notice tone="info" icon="link" message={t("forms.builder.editNotice")} />
          )}
          {!isPublished && !publishing.isSuccess && (
            <LimitNotice onSavePaused={() => publish("paused")} />
          )}
          <HeadingFields />
          <FieldList expandedFieldId={expandedFieldId} onExpand={setExpandedFieldId} />
        </ScreenScrollView>
      </FormProvider>
      <ScreenFooter>
        <Button
          variant="tonal"
          icon="eye"
          label={t("forms.builder.preview")}
          onPress={openPreview}
          className="grow"
        />
        <Button
          label={t("forms.builder.publish")}
          isLoading={publishing.isPending}
          onPress={publish}
          className="grow-[3]"
        />
      </ScreenFooter>
      {previewContent && (
        <PreviewSheet content={previewContent} onClose={() => setPreviewContent(undefined)} />
      )}
      {isDiscarding && (
        <ConfirmDialog
          title={t("forms.builder.discardTitle")}
          message={t("forms.builder.discardMessage")}
          actions={[
            { variant: "destructive", label: t("forms.builder.discard"), onPress: discardDraft },
          ]}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </StackScreen>
  )
}
