import { Linking } from "react-native"
import { links } from "./links"

test("a URL opens without a canOpenURL check, which needs a manifest entry per scheme", async () => {
  await links.openUrl("tel:+56961187131")

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+56961187131")
  expect(Linking.canOpenURL).not.toHaveBeenCalled()
})

test("the app's page in Settings opens", async () => {
  await links.openSettings()

  expect(Linking.openSettings).toHaveBeenCalled()
})
