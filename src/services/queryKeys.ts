export const queryKeys = {
  account: ["account"],
  usage: ["usage"],
  products: ["products"],
  forms: ["forms"],
  form: (formId: string) => ["form", formId],
  submissions: (formId: string) => ["submissions", formId],
} as const

export const mutationKeys = { captureImages: ["captureImages"] } as const
