import { installTestAdapters } from "@/test/testAdapters"
import { callPhone, openWhatsApp } from "./contactActions"
import { showToast } from "./toast"

jest.mock("./toast")

const openUrl = jest.fn()

beforeEach(() => {
  jest.clearAllMocks()
  installTestAdapters({ links: { openUrl } })
})

it.each([
  ["9 6118 7131", "tel:+56961187131"],
  ["22 345 6789", "tel:+56223456789"],
  ["+51 987 654 321", "tel:+51987654321"],
])("calls %j with its country code", async (phone, expected) => {
  await callPhone(phone)
  expect(openUrl).toHaveBeenCalledWith(expected)
})

it("explains an invalid phone and opens nothing", async () => {
  await openWhatsApp("9 6118")
  expect(openUrl).not.toHaveBeenCalled()
  expect(showToast).toHaveBeenCalledWith({
    type: "error",
    message: "This phone number isn't valid. Correct it first.",
  })
})

it("reports a link that no app opens", async () => {
  openUrl.mockRejectedValueOnce(new Error("No activity found"))
  await callPhone("+56961187131")
  expect(showToast).toHaveBeenCalledWith({
    type: "error",
    message: "No app on this phone can open that.",
  })
})
