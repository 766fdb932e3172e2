import { PLAN_LIMITS, PLANS, type PaidPlan, type Plan } from "@domain/plans"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Badge } from "@/components/Badge"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"

interface PlanComparisonProps {
  currentPlan: Plan
  selectedPlan: Plan
  prices: Partial<Record<Plan, string>>
  onSelect: (plan: PaidPlan) => void
}

export function PlanComparison(props: PlanComparisonProps) {
  return (
    <View role="radiogroup" className="gap-2">
      {PLANS.map((plan) => (
        <PlanOption key={plan} plan={plan} {...props} />
      ))}
    </View>
  )
}

function PlanOption({ plan, ...props }: PlanComparisonProps & { plan: Plan }) {
  const { t } = useTranslation()
  const isUpgrade = plan !== "demo" && PLANS.indexOf(plan) > PLANS.indexOf(props.currentPlan)
  const isSelected = isUpgrade && plan === props.selectedPlan
  const price = props.prices[plan]
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={!isUpgrade}
      onPress={() => isUpgrade && props.onSelect(plan)}
      className={`gap-1 rounded-card border-2 px-3.5 py-3 active:opacity-70 ${isSelected ? "border-primary bg-primaryContainer" : "border-divider bg-surface"}`}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        {isUpgrade && (
          <Icon
            name={isSelected ? "check-circle" : "circle"}
            color={isSelected ? "primary" : "textMuted"}
          />
        )}
        <Text variant="label" weight="bold">
          {t(`plans.names.${plan}`)}
        </Text>
        {plan === props.currentPlan && <Badge label={t("plans.current")} />}
        <Text weight="semibold" className="grow text-right">
          {plan === "demo" && t("plans.free")}
          {price && t("plans.monthlyPrice", { price })}
        </Text>
      </View>
      <Text variant="cell" color="textMuted">
        {t(`plans.summaries.${plan}`, { ...PLAN_LIMITS[plan] })}
      </Text>
    </Pressable>
  )
}
