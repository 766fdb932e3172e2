import { t } from "i18next"

export function getTableTitle({ title }: { title: string }): string {
  return title.trim() || t("editor.untitled")
}
