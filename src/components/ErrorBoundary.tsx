import { t } from "i18next"
import { Component, type ReactNode } from "react"
import { View } from "react-native"
import { EmptyState } from "./EmptyState"

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return (
      <View className="flex-1 justify-center bg-background p-4">
        <EmptyState
          icon="alert-triangle"
          tone="error"
          title={t("common.crashTitle")}
          message={t("common.crashMessage")}
          action={{ label: t("common.retry"), onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    )
  }
}
