import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/EmptyState"
import { Notice } from "@/components/Notice"
import { StackScreen } from "@/components/Screen"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import type { ScreenProps } from "@/navigation/routes"
import { hasErrorCode } from "@/services/apiError"
import { useFormQuery, type Form } from "@/services/forms"
import { useLatestSubmissionsQuery } from "@/services/submissions"
import { useHasFormDraft } from "@/store/formDraftStore"
import { QueryFallback } from "../QueryFallback"
import { createEditDraft } from "../templates"
import { ExportFooter } from "./ExportFooter"
import { FormActions } from "./FormActions"
import { LatestSubmissions } from "./LatestSubmissions"
import { LinkCard } from "./LinkCard"
import { StatusCard } from "./StatusCard"
import { useReadMarker } from "./useReadMarker"

function FormDetail({ form }: { form: Form }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const latestQuery = useLatestSubmissionsQuery(form.id, useIsFocused())
  const hasDraft = useHasFormDraft(form.id)
  useReadMarker(form.id, latestQuery.data)
  const resumeDraft = () =>
    navigation.navigate("FormBuilder", { initialDraft: createEditDraft(form) })
  return (
    <StackScreen
      title={form.title}
      subtitle={t("forms.smartTable")}
      actions={<FormActions form={form} />}
    >
      <ScreenScrollView>
        {hasDraft && (
          <Notice
            tone="warning"
            icon="edit-3"
            message={t("forms.unpublishedChanges")}
            action={{ label: t("common.continue"), onPress: resumeDraft }}
          />
        )}
        <StatusCard form={form} />
        <LinkCard form={form} />
        <LatestSubmissions form={form} query={latestQuery} />
      </ScreenScrollView>
      <ExportFooter
        formId={form.id}
        isDisabled={(latestQuery.data ?? form).submissionCount === 0}
      />
    </StackScreen>
  )
}

export function FormDetailScreen({ navigation, route }: ScreenProps<"FormDetail">) {
  const { t } = useTranslation()
  const query = useFormQuery(route.params.formId, useIsFocused())
  const isDeleted = hasErrorCode(query.error, "not_found")
  if (query.data && !isDeleted) return <FormDetail form={query.data} />
  return (
    <StackScreen title={t("forms.smartTable")}>
      <ScreenScrollView>
        {isDeleted ? (
          <EmptyState
            icon="trash-2"
            title={t("forms.detail.missing")}
            action={{ label: t("forms.detail.backToForms"), onPress: navigation.goBack }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenScrollView>
    </StackScreen>
  )
}
