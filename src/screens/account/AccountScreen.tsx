import { useNavigation } from "@react-navigation/native"
import Constants from "expo-constants"
import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { TabScreen } from "@/components/Screen"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import { SignedOutState } from "@/components/SignedOutState"
import { Text } from "@/components/Text"
import type { User } from "@/services/accounts"
import { useUser } from "@/store/sessionStore"
import { DeleteAccountRow } from "./DeleteAccountRow"
import { LanguageRow } from "./LanguageRow"
import { PlanCard } from "./PlanCard"
import { RestorePurchasesRow } from "./RestorePurchasesRow"
import { SignOutRow } from "./SignOutRow"

export function AccountScreen() {
  const { t } = useTranslation()
  const user = useUser()
  return (
    <TabScreen>
      <ScreenScrollView>
        <Text variant="title">{t("common.tabs.Account")}</Text>
        {user ? (
          <SignedInAccount user={user} />
        ) : (
          <>
            <SignedOutState icon="user" title={t("account.signedOut")} />
            <ListCard>
              <LanguageRow />
            </ListCard>
          </>
        )}
        <Text variant="caption" color="textMuted" className="text-center">
          Anotao {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </TabScreen>
  )
}

function SignedInAccount({ user }: { user: User }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
      <Text color="textMuted" className="-mt-2.5">
        {user.email}
      </Text>
      <PlanCard />
      <ListCard>
        <ListRow
          leading={<Icon name="lock" color="textMuted" />}
          title={t(user.hasPassword ? "account.changePassword" : "account.setPassword")}
          onPress={() => navigation.navigate("Password")}
        />
        <LanguageRow />
        <RestorePurchasesRow />
      </ListCard>
      <ListCard>
        <SignOutRow />
        <DeleteAccountRow user={user} />
      </ListCard>
    </>
  )
}
