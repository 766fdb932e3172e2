import { eq, sql } from "drizzle-orm"
import { memoize } from "es-toolkit"
import type { Database } from "../../db/database.ts"
import { forms } from "../../db/schema/forms.ts"
import { users } from "../../db/schema/users.ts"
import type { AppDependencies } from "../../dependencies.ts"
import type { FormContent } from "../../domain/forms.ts"
import type { Language } from "../../domain/languages.ts"
import { getEffectivePlan } from "../plans/effectivePlan.ts"
import { getEffectiveStatus, olderActiveCount } from "./activeForms.ts"
import { getFormUrl, SLUG_PATTERN } from "./formLinks.ts"

export interface PublicForm extends FormContent {
  id: string
  url: string
  /** The seller's language. */
  language: Language
  isAccepting: boolean
}

const getFormQuery = memoize((database: Database) => {
  const { id, title, intro, shopName, fields, status } = forms
  const { language, plan, planExpiresAt } = users
  return database
    .select({
      form: { id, title, intro, shopName, fields },
      status,
      olderActiveCount,
      language,
      plan,
      planExpiresAt,
    })
    .from(forms)
    .innerJoin(users, eq(users.id, forms.userId))
    .where(eq(forms.slug, sql.placeholder("slug")))
    .prepare("find_public_form")
})

export async function findPublicForm(
  { database, config }: AppDependencies,
  slug: string,
): Promise<PublicForm | undefined> {
  if (!SLUG_PATTERN.test(slug)) return undefined
  const [row] = await getFormQuery(database).execute({ slug })
  if (!row) return undefined
  return {
    ...row.form,
    url: getFormUrl(config, slug),
    language: row.language,
    isAccepting: getEffectiveStatus(row, getEffectivePlan(row)) === "active",
  }
}
