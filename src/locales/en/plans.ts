export const plans = {
  upgrade: "Upgrade",
  choose: "Choose your plan",
  subscription: "Subscription",
  reached: {
    scans: "You need more scans",
    activeForms: "You've reached your active form limit",
    savedTables: "You've reached your saved table limit",
  },
  names: { demo: "Demo", pro: "Pro", max: "Max" },
  summaries: {
    demo: "{{scans}} scans in all, {{activeForms}} active form and {{savedTables}} saved tables",
    pro: "{{scans}} scans a month, {{activeForms}} active forms and {{savedTables}} saved tables",
    max: "No limit on scans, forms or tables",
  },
  current: "Your plan",
  free: "Free",
  monthlyPrice: "{{price}} a month",
  purchase: "Get {{plan}}",
  waitingForStore: "Waiting for the store…",
  restore: "Restore purchases",
  terms: "Renews monthly. Cancel any time in your app store.",
  unavailable: "Purchases aren't available in this version.",
  pricesFailed: "Prices didn't load",
  outcomes: {
    cancelled: "Purchase cancelled. You weren't charged.",
    refused: "The store declined the payment. Check your payment method.",
    purchased: { title: "You're on {{plan}}", message: "Your new limits apply right away." },
    restored: { title: "{{plan}} restored", message: "Your subscription is active again." },
    nothingToRestore: {
      title: "Nothing to restore",
      message: "This store account has no active Anotao subscription.",
    },
    pending: {
      title: "Payment pending",
      message: "Once the store approves it, tap Restore purchases in Account.",
    },
    awaitingServer: {
      title: "Payment received",
      message: "We couldn't reach Anotao. Your plan will activate as soon as you reconnect.",
    },
  },
}
