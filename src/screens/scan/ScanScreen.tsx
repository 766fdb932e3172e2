import { PLAN_LIMITS } from "@domain/plans"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Notice } from "@/components/Notice"
import { TabScreen } from "@/components/Screen"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import { Text } from "@/components/Text"
import { requireSession } from "@/navigation/signInGate"
import type { ScanMode } from "@/services/extractor"
import { useUser } from "@/store/sessionStore"
import { RecentTables } from "./RecentTables"
import { ScanCountCard } from "./ScanCountCard"
import { SmartOrdersCard } from "./SmartOrdersCard"
import { UnfinishedWork } from "./UnfinishedWork"

export function ScanScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()

  function openCapture(mode: ScanMode) {
    requireSession(() => navigation.navigate("Capture", { mode }))
  }

  return (
    <TabScreen>
      <ScreenScrollView>
        <Text variant="title">{t("scan.heading")}</Text>
        <SmartOrdersCard onPress={() => openCapture("orders")} />
        <ListCard>
          <ListRow
            aria-label={t("scan.free.title")}
            leading={<IconTile icon="grid" tone="info" />}
            title={t("scan.free.title")}
            subtitle={t("scan.free.description")}
            onPress={() => openCapture("free")}
          />
          <ListRow
            aria-label={t("capture.paste.title")}
            leading={<IconTile icon="message-square" tone="success" />}
            title={t("capture.paste.title")}
            subtitle={t("capture.paste.summary")}
            onPress={() => requireSession(() => navigation.navigate("PasteOrder", {}))}
          />
        </ListCard>
        {user ? (
          <>
            <ScanCountCard />
            <UnfinishedWork />
            <RecentTables />
          </>
        ) : (
          <Notice
            tone="primary"
            icon="gift"
            message={t("scan.freeScans", { limit: PLAN_LIMITS.demo.scans })}
            action={{ label: t("common.signIn"), onPress: requireSession }}
          />
        )}
      </ScreenScrollView>
    </TabScreen>
  )
}
