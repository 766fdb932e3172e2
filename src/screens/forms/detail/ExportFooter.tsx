import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { ScreenFooter } from "@/components/ScreenFooter"
import { checkConnection } from "@/services/connectivity"
import { reportFormError } from "../reportFormError"
import { createSubmissionDraft, exportSubmissions } from "./submissionExport"

export function ExportFooter({ formId, isDisabled }: { formId: string; isDisabled: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const draftCreation = useMutation({ mutationFn: createSubmissionDraft, onError: reportFormError })
  const download = useMutation({ mutationFn: exportSubmissions, onError: reportFormError })

  function openInEditor() {
    if (!checkConnection()) return
    draftCreation.mutate(formId, {
      onSuccess: (tableId) => navigation.navigate("Editor", { tableId }),
    })
  }

  function downloadExcel() {
    if (checkConnection()) download.mutate(formId)
  }

  return (
    <ScreenFooter>
      <View className="flex-1 flex-row gap-2">
        <Button
          variant="tonal"
          label={t("forms.detail.openInEditor")}
          isDisabled={isDisabled}
          isLoading={draftCreation.isPending}
          onPress={openInEditor}
          className="shrink grow"
        />
        <Button
          label={t("common.downloadExcel")}
          isDisabled={isDisabled}
          isLoading={download.isPending}
          onPress={downloadExcel}
          className="shrink grow"
        />
      </View>
    </ScreenFooter>
  )
}
