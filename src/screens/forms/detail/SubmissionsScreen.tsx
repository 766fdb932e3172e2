import { useIsFocused } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { StackScreen } from "@/components/Screen"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import type { ScreenProps } from "@/navigation/routes"
import { useFormQuery } from "@/services/forms"
import {
  getNewestSequence,
  useLatestSubmissionsQuery,
  usePagedSubmissionsQuery,
} from "@/services/submissions"
import { QueryFallback } from "../QueryFallback"
import { SubmissionGrid } from "./SubmissionGrid"

/** Every submission of a form, loaded page by page as the seller scrolls. */
export function SubmissionsScreen({ route }: ScreenProps<"Submissions">) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const { formId } = route.params
  const form = useFormQuery(formId, isFocused).data
  const latestPage = useLatestSubmissionsQuery(formId, isFocused).data
  const query = usePagedSubmissionsQuery(formId, getNewestSequence(latestPage))

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage()
  }

  return (
    <StackScreen
      title={form?.title ?? t("forms.submissions.title")}
      subtitle={latestPage && t("forms.submissionCount", { count: latestPage.submissionCount })}
    >
      {form && query.data ? (
        <SubmissionGrid
          form={form}
          submissions={query.data}
          loadedAt={query.dataUpdatedAt}
          onEndReached={loadNextPage}
          footer={
            <View className="p-4" style={{ marginBottom: insets.bottom }}>
              {query.hasNextPage && (
                <QueryFallback
                  query={{ error: query.error, isPaused: query.isPaused, refetch: loadNextPage }}
                />
              )}
            </View>
          }
        />
      ) : (
        <ScreenScrollView>
          <QueryFallback query={query} />
        </ScreenScrollView>
      )}
    </StackScreen>
  )
}
