import { AxiosError, type AxiosResponse } from "axios"
import { apiClient, setApiSession } from "./apiClient"

function failRequestsWith(axiosCode: string, response?: { status: number; data: unknown }) {
  apiClient.defaults.adapter = async (config) => {
    throw new AxiosError("Failed", axiosCode, config, undefined, response as AxiosResponse)
  }
}

function replyWithError(status: number, code: string) {
  failRequestsWith(AxiosError.ERR_BAD_REQUEST, { status, data: { error: { code, message: code } } })
}

const onUnauthorized = jest.fn()

beforeEach(() => {
  onUnauthorized.mockClear()
  setApiSession({ token: "first", onUnauthorized })
})

test("a request carries the token of the session that made it", async () => {
  apiClient.defaults.adapter = async (config) =>
    ({ data: config.headers.Authorization }) as AxiosResponse

  const request = apiClient.get("/usage")
  setApiSession({ token: "second", onUnauthorized })

  expect((await request).data).toBe("Bearer first")
})

test.each([
  [AxiosError.ERR_NETWORK, "network_error"],
  [AxiosError.ECONNABORTED, "timeout"],
])("the transport failure %s rejects with %s", async (axiosCode, code) => {
  failRequestsWith(axiosCode)

  await expect(apiClient.get("/usage")).rejects.toMatchObject({ code })
})

test("a proxy's error page rejects with service_unavailable", async () => {
  failRequestsWith(AxiosError.ERR_BAD_RESPONSE, { status: 502, data: "<h1>Bad Gateway</h1>" })

  await expect(apiClient.get("/usage")).rejects.toMatchObject({ code: "service_unavailable" })
})

test("a refused token ends the session", async () => {
  replyWithError(401, "unauthorized")

  await Promise.allSettled([apiClient.get("/usage")])

  expect(onUnauthorized).toHaveBeenCalledTimes(1)
})

test("a late refusal of a replaced token leaves the new session open", async () => {
  replyWithError(401, "unauthorized")

  const request = apiClient.get("/usage")
  setApiSession({ token: "second", onUnauthorized })
  await Promise.allSettled([request])

  expect(onUnauthorized).not.toHaveBeenCalled()
})
