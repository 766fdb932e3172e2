export const queryKeys = {
  account: ["account"],
  usage: ["usage"],
  products: ["products"],
} as const

export const mutationKeys = { captureImages: ["captureImages"] } as const
