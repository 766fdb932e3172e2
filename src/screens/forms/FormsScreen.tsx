import { useTranslation } from "react-i18next"
import { TabScreen } from "@/components/Screen"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import { SignedOutState } from "@/components/SignedOutState"
import { Text } from "@/components/Text"
import { useUser } from "@/store/sessionStore"
import { FormList } from "./list/FormList"

export function FormsScreen() {
  const { t } = useTranslation()
  const isSignedIn = useUser() !== null
  return (
    <TabScreen>
      <ScreenScrollView>
        <Text variant="title">{t("forms.title")}</Text>
        {isSignedIn ? (
          <FormList />
        ) : (
          <SignedOutState icon="clipboard" tone="success" title={t("forms.signedOut")} />
        )}
      </ScreenScrollView>
    </TabScreen>
  )
}
