export const queryKeys = {
  account: ["account"],
  usage: ["usage"],
  products: ["products"],
} as const
