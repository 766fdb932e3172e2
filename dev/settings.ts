export interface DevSettings {
  /** Defaults to port 4000 of the machine that serves the bundle. */
  apiUrl?: string
  accounts?: "fake"
  extractor?: "fixed" | "failing"
  /** Defaults to "purchased". */
  billing?: "purchased" | "pending" | "cancelled" | "refused" | "unavailable"
  /** Browser only. */
  permission?: "denied"
}

declare global {
  /** Set by the end-to-end suite before the bundle runs. */
  var devSettingOverrides: DevSettings | undefined
}

export function getDevSettings(): DevSettings {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    accounts: process.env.EXPO_PUBLIC_ACCOUNTS,
    extractor: process.env.EXPO_PUBLIC_EXTRACTOR,
    billing: process.env.EXPO_PUBLIC_BILLING,
    permission: process.env.EXPO_PUBLIC_PERMISSION,
    ...globalThis.devSettingOverrides,
  } as DevSettings
}
