import type { Column } from "@domain/tables"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { formatDate } from "@/lib/dates"
import { createAnswerColumns } from "@/lib/submissionTable"
import { callPhone, copyText, openWhatsApp } from "@/services/contactActions"
import type { Form } from "@/services/forms"
import { deleteSubmission, type Submission } from "@/services/submissions"
import { DeleteDialog } from "./DeleteDialog"

function AnswerRow({ column, text }: { column: Column; text: string }) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2 border-t border-divider pt-3">
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {column.name}
        </Text>
        <Text selectable variant="label" weight="medium">
          {text}
        </Text>
      </View>
      {column.kind === "phone" && (
        <>
          <IconButton
            icon="phone"
            tone="info"
            label={t("contact.call")}
            onPress={() => callPhone(text)}
          />
          <IconButton
            icon="message-circle"
            tone="success"
            label={t("contact.whatsApp")}
            onPress={() => openWhatsApp(text)}
          />
        </>
      )}
    </View>
  )
}

interface SubmissionSheetProps {
  form: Form
  submission: Submission
  onClose: () => void
}

export function SubmissionSheet({ form, submission, onClose }: SubmissionSheetProps) {
  const { t } = useTranslation()
  const [isDeleting, setIsDeleting] = useState(false)
  const { values } = submission
  const columns = createAnswerColumns(form).filter(({ id }) => values[id])
  const copyAnswers = () =>
    copyText(columns.map(({ id, name }) => `${name}: ${values[id]}`).join("\n"))

  if (isDeleting) {
    return (
      <DeleteDialog
        title={t("forms.submissions.deleteTitle")}
        message={t("forms.submissions.deleteMessage")}
        successMessage={t("forms.submissions.deleted")}
        sendRequest={() => deleteSubmission(form.id, submission.id)}
        onDeleted={onClose}
        onCancel={() => setIsDeleting(false)}
      />
    )
  }
  return (
    <Sheet
      title={t("forms.submissions.submission")}
      subtitle={formatDate(submission.submittedAt, "dateTime")}
      footer={
        <>
          <Button
            variant="destructive"
            icon="trash-2"
            label={t("common.delete")}
            onPress={() => setIsDeleting(true)}
            className="grow"
          />
          <Button
            variant="tonal"
            icon="copy"
            label={t("forms.submissions.copy")}
            onPress={copyAnswers}
            className="grow"
          />
        </>
      }
      onClose={onClose}
    >
      {columns.map((column) => (
        <AnswerRow key={column.id} column={column} text={values[column.id]} />
      ))}
    </Sheet>
  )
}
