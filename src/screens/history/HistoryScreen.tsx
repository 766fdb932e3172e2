import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { TabScreen } from "@/components/Screen"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import { SegmentedControl } from "@/components/SegmentedControl"
import { SignedOutState } from "@/components/SignedOutState"
import { Text } from "@/components/Text"
import { CustomersSegment } from "@/screens/customers/CustomersSegment"
import { useUser } from "@/store/sessionStore"
import { syncTables } from "@/store/tableStore"
import { TablesSegment } from "./TablesSegment"

const SEGMENTS = ["tables", "customers"] as const

function SignedInHistory() {
  const { t } = useTranslation()
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("tables")
  useFocusEffect(useCallback(() => void syncTables(), []))
  const Segment = segment === "tables" ? TablesSegment : CustomersSegment
  const options = SEGMENTS.map((value) => ({ value, label: t(`history.segments.${value}`) }))
  return (
    <Segment
      segmentControl={<SegmentedControl options={options} value={segment} onChange={setSegment} />}
    />
  )
}

export function HistoryScreen() {
  const { t } = useTranslation()
  const user = useUser()
  return (
    <TabScreen>
      {user ? (
        <SignedInHistory />
      ) : (
        <ScreenScrollView>
          <Text variant="title">{t("history.title")}</Text>
          <SignedOutState icon="clock" title={t("history.signedOutTitle")} />
        </ScreenScrollView>
      )}
    </TabScreen>
  )
}
