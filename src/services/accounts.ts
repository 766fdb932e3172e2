import { apiClient, type ApiSchemas } from "./apiClient"

export type User = ApiSchemas["User"]
export type Session = ApiSchemas["Session"]
export type Usage = ApiSchemas["Usage"]

export interface Accounts {
  signIn(request: ApiSchemas["LoginRequest"]): Promise<Session>
  requestCode(request: ApiSchemas["RequestCodeRequest"]): Promise<void>
  verifyCode(request: ApiSchemas["VerifyCodeRequest"]): Promise<Session>
  signOut(): Promise<void>
  getUser(): Promise<User>
  updateUser(request: ApiSchemas["UpdateAccountRequest"]): Promise<User>
  setPassword(request: ApiSchemas["SetPasswordRequest"]): Promise<Session>
  deleteAccount(): Promise<void>
  getUsage(): Promise<Usage>
}

export const serverAccounts: Accounts = {
  signIn: async (request) => (await apiClient.post("/auth/login", request)).data,
  requestCode: (request) => apiClient.post("/auth/code/request", request),
  verifyCode: async (request) => (await apiClient.post("/auth/code/verify", request)).data,
  signOut: () => apiClient.post("/auth/logout"),
  getUser: async () => (await apiClient.get("/account")).data,
  updateUser: async (request) => (await apiClient.patch("/account", request)).data,
  setPassword: async (request) => (await apiClient.put("/account/password", request)).data,
  deleteAccount: () => apiClient.delete("/account"),
  getUsage: async () => (await apiClient.get("/usage")).data,
}
