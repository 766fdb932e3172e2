import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import { sharing } from "./sharing"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const WORKBOOK = { mimeType: "application/xlsx", uti: "org.xlsx", bytes: new Uint8Array([80, 75]) }

async function shareWorkbook(fileName: string): Promise<File> {
  await sharing.shareFile({ ...WORKBOOK, fileName })
  return new File(jest.mocked(shareAsync).mock.lastCall![0])
}

test("the share sheet receives a file with the given bytes", async () => {
  const file = await shareWorkbook("Pedidos.xlsx")

  expect([...(await file.bytes())]).toEqual([80, 75])
})

test("the share sheet receives the file's type for both platforms", async () => {
  await shareWorkbook("Pedidos.xlsx")

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:/),
    expect.objectContaining({ mimeType: WORKBOOK.mimeType, UTI: WORKBOOK.uti }),
  )
})

test("a file name with URI syntax is kept as written", async () => {
  const file = await shareWorkbook("Ñuñoa #2 50%.xlsx")

  expect(decodeURIComponent(file.uri)).toMatch(/\/Ñuñoa #2 50%\.xlsx$/)
})

test("an export removes the previous one", async () => {
  const previousFile = await shareWorkbook("Lunes.xlsx")

  await shareWorkbook("Martes.xlsx")

  expect(previousFile.exists).toBe(false)
})

test("text goes to the system share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })

  await sharing.shareText("Reparto Maipú")

  expect(share).toHaveBeenCalledWith({ message: "Reparto Maipú" })
})
