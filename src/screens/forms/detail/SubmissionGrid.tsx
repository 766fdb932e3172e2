import type { Row } from "@domain/tables"
import { useCallback, useMemo, useState } from "react"
import { DataGrid, type DataGridProps } from "@/components/grid/DataGrid"
import { createSubmissionGrid } from "@/lib/submissionTable"
import type { Form } from "@/services/forms"
import type { Submission } from "@/services/submissions"
import { SubmissionSheet } from "./SubmissionSheet"

interface SubmissionGridProps extends Pick<
  DataGridProps,
  "isEmbedded" | "footer" | "onEndReached"
> {
  form: Form
  submissions: Submission[]
  /** Unix time in milliseconds, which the "Sent" column is relative to. */
  loadedAt: number
}

export function SubmissionGrid({ form, submissions, loadedAt, ...gridProps }: SubmissionGridProps) {
  const [selectedSubmission, setSelectedSubmission] = useState<Submission>()
  const grid = useMemo(
    () => createSubmissionGrid(form, submissions, loadedAt),
    [form, submissions, loadedAt],
  )
  const selectRow = useCallback(
    (row: Row) => setSelectedSubmission(submissions.find(({ id }) => id === row.id)),
    [submissions],
  )
  return (
    <>
      <DataGrid {...grid} {...gridProps} hasRowNumbers={false} onRowPress={selectRow} />
      {selectedSubmission && (
        <SubmissionSheet
          form={form}
          submission={selectedSubmission}
          onClose={() => setSelectedSubmission(undefined)}
        />
      )}
    </>
  )
}
