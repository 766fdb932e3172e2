import type { FormContent } from "@domain/forms"
import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Button, type ButtonProps } from "@/components/Button"
import { ListCard } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { useFormsQuery } from "@/services/forms"
import { QueryFallback } from "../QueryFallback"
import { createFormDraft, createTemplateContent } from "../templates"
import { DraftList } from "./DraftList"
import { FormRow } from "./FormRow"
import { TemplateList } from "./TemplateList"

export function FormList() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useFormsQuery(useIsFocused())
  const forms = query.data

  function openBuilder(content?: Partial<FormContent>) {
    const shopName = forms?.find((form) => form.shopName)?.shopName ?? ""
    navigation.navigate("FormBuilder", { initialDraft: createFormDraft({ shopName, ...content }) })
  }

  const newFormAction: ButtonProps = {
    icon: "plus",
    label: t("forms.newForm"),
    onPress: openBuilder,
  }
  return (
    <>
      {forms?.length === 0 ? (
        <EmptyState
          icon="clipboard"
          tone="success"
          title={t("forms.empty")}
          message={t("forms.emptyHint")}
          action={newFormAction}
        />
      ) : (
        <>
          <Button {...newFormAction} />
          {forms ? (
            <ListCard>
              {forms.map((form) => (
                <FormRow key={form.id} form={form} />
              ))}
            </ListCard>
          ) : (
            <QueryFallback query={query} />
          )}
        </>
      )}
      <DraftList />
      <TemplateList onSelect={(name) => openBuilder(createTemplateContent(name))} />
    </>
  )
}
