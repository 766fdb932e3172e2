import { MAX_PASTED_TEXT_LENGTH } from "@domain/limits"
import { usePreventRemove, type NavigationAction } from "@react-navigation/native"
import { getStringAsync } from "expo-clipboard"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { FormTextField } from "@/components/FormTextField"
import { StackScreen } from "@/components/Screen"
import { ScreenFooter } from "@/components/ScreenFooter"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import type { ScreenProps } from "@/navigation/routes"
import { getAdapters } from "@/services/adapters/registry"
import { getErrorMessage, hasErrorCode } from "@/services/apiError"
import { checkConnection } from "@/services/connectivity"
import { showErrorToast, showToast } from "@/services/toast"
import { storeScanResult } from "./storeScanResult"

export function PasteOrderScreen({ navigation, route }: ScreenProps<"PasteOrder">) {
  const { t } = useTranslation()
  const { targetTableId } = route.params
  const form = useForm({ defaultValues: { text: "" } })
  const { isDirty, isSubmitting } = form.formState
  const [blockedAction, setBlockedAction] = useState<NavigationAction>()

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action))

  async function appendClipboardText() {
    const clipboardText = await getStringAsync()
    if (!clipboardText) return showToast({ type: "info", message: t("capture.paste.noClipboard") })
    const text = [form.getValues("text").trim(), clipboardText].filter(Boolean).join("\n\n")
    form.setValue("text", text, { shouldDirty: true, shouldValidate: true })
  }

  const extractOrders = form.handleSubmit(async ({ text }) => {
    if (!checkConnection()) return
    try {
      const result = await getAdapters().extractor.extractText(text)
      const tableId = await storeScanResult({ result, mode: "orders", scanId: null, targetTableId })
      navigation.popTo("Editor", { tableId })
    } catch (error) {
      const hasNoOrder = hasErrorCode(error, "no_text_found")
      const message = hasNoOrder ? t("capture.paste.noOrder") : getErrorMessage(error)
      form.setError("text", { message })
    }
  })

  return (
    <StackScreen title={t("capture.paste.title")} subtitle={t("capture.paste.subtitle")}>
      <ScreenScrollView>
        <FormTextField
          control={form.control}
          name="text"
          rules={{
            validate: (text) => text.trim() !== "" || t("capture.paste.required"),
            maxLength: { value: MAX_PASTED_TEXT_LENGTH, message: t("capture.paste.tooLong") },
          }}
          label={t("capture.paste.label")}
          hint={t("capture.paste.hint")}
          placeholder={t("capture.paste.placeholder")}
          multiline
          style={{ height: 220 }}
        />
        <Button
          variant="tonal"
          icon="clipboard"
          label={t("capture.paste.fromClipboard")}
          onPress={() => appendClipboardText().catch(showErrorToast)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          className="grow"
          label={t("capture.paste.submit")}
          isLoading={isSubmitting}
          onPress={extractOrders}
        />
      </ScreenFooter>
      {blockedAction && (
        <ConfirmDialog
          title={t("capture.paste.discardTitle")}
          message={t("capture.paste.discardMessage")}
          actions={[
            {
              variant: "destructive",
              label: t("capture.paste.discard"),
              onPress: () => navigation.dispatch(blockedAction),
            },
          ]}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </StackScreen>
  )
}
