import { useEffect, useEffectEvent } from "react"
import { updateForm } from "@/services/forms"
import { getNewestSequence, type SubmissionPage } from "@/services/submissions"

/** Marks the submissions of `latestPage` as read when the screen closes. */
export function useReadMarker(formId: string, latestPage: SubmissionPage | undefined): void {
  const markAsRead = useEffectEvent(() => {
    if (!latestPage?.unreadCount) return
    // After a failure they stay marked as new, which needs no message.
    updateForm(formId, { lastReadSequence: getNewestSequence(latestPage) }).catch(() => undefined)
  })
  useEffect(() => () => markAsRead(), [])
}
