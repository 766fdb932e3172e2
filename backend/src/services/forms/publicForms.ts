import { eq } from "drizzle-orm"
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

export async function findPublicForm(
  { database, config }: AppDependencies,
  slug: string,
): Promise<PublicForm | undefined> {
  if (!SLUG_PATTERN.test(slug)) return undefined
  const { id, title, intro, shopName, fields, status } = forms
  const { language, plan, planExpiresAt } = users
  const [row] = await database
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
    .where(eq(forms.slug, slug))
  if (!row) return undefined
  return {
    ...row.form,
    url: getFormUrl(config, slug),
    language: row.language,
    isAccepting: getEffectiveStatus(row, getEffectivePlan(row)) === "active",
  }
}
