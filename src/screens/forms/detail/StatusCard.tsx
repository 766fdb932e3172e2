import type { FormStatus } from "@domain/forms"
import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { Card } from "@/components/Card"
import { checkConnection } from "@/services/connectivity"
import { updateForm, type Form } from "@/services/forms"
import { reportFormError } from "../reportFormError"
import { SwitchRow } from "../SwitchRow"

export function StatusCard({ form }: { form: Form }) {
  const { t } = useTranslation()
  const statusChange = useMutation({
    mutationFn: (status: FormStatus) => updateForm(form.id, { status }),
    onError: reportFormError,
    // Quick taps reach the server in order.
    scope: { id: form.id },
  })
  const status = statusChange.isPending ? statusChange.variables : form.status

  function changeStatus(isActive: boolean) {
    if (checkConnection()) statusChange.mutate(isActive ? "active" : "paused")
  }

  return (
    <Card>
      <SwitchRow
        label={t(`forms.status.${status}`)}
        hint={t(`forms.detail.statusHints.${status}`)}
        isOn={status === "active"}
        onChange={changeStatus}
        className="px-4 py-3.5"
      />
    </Card>
  )
}
