import { useNavigation } from "@react-navigation/native"
import type { UseQueryResult } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/Badge"
import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { Notice } from "@/components/Notice"
import { Text } from "@/components/Text"
import type { Form } from "@/services/forms"
import type { SubmissionPage } from "@/services/submissions"
import { QueryFallback } from "../QueryFallback"
import { SubmissionGrid } from "./SubmissionGrid"

interface LatestSubmissionsProps {
  form: Form
  query: UseQueryResult<SubmissionPage>
}

export function LatestSubmissions({ form, query }: LatestSubmissionsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!query.data) return <QueryFallback query={query} />
  const { submissions, submissionCount, unreadCount, nextCursor } = query.data
  return (
    <>
      <View
        aria-live="polite"
        className="mt-2 flex-row flex-wrap items-center justify-between gap-2"
      >
        <Text variant="section">{t("forms.submissionCount", { count: submissionCount })}</Text>
        {unreadCount > 0 && (
          <Badge tone="success" label={t("forms.unreadCount", { count: unreadCount })} />
        )}
      </View>
      {submissions.length > 0 && (
        <Text variant="caption" color="textMuted" className="-mt-2.5">
          {t("forms.submissions.gridHint")}
        </Text>
      )}
      {query.isError && (
        <Notice tone="warning" icon="alert-circle" message={t("forms.submissions.stale")} />
      )}
      {submissions.length === 0 ? (
        <EmptyState
          icon="inbox"
          tone="info"
          title={t("forms.submissions.empty")}
          message={t("forms.submissions.emptyHint")}
        />
      ) : (
        <Card>
          <View className="overflow-hidden rounded-card">
            <SubmissionGrid
              isEmbedded
              form={form}
              submissions={submissions}
              loadedAt={query.dataUpdatedAt}
            />
            {nextCursor !== null && (
              <Button
                variant="text"
                label={t("forms.submissions.seeAll")}
                onPress={() => navigation.navigate("Submissions", { formId: form.id })}
              />
            )}
          </View>
        </Card>
      )}
    </>
  )
}
