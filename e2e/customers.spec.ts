import { randomUUID } from "node:crypto"
import { createOrderTable } from "@/test/tableFactory"
import { SAMPLES, scanImages } from "./support/capture"
import { expect } from "./support/fixtures"
import { test } from "./support/history"
import { openCustomers } from "./support/tables"
import { downloadWorkbook } from "./support/workbook"

const ANA = {
  name: "Ana Sandoval",
  phone: "+56961187131",
  address: "Los Aromos 120",
  district: "Ñuñoa",
}
const JOSE = { name: "José Muñoz", address: "Av. Pajaritos 845", district: "Maipú" }
const CUSTOMER_ROW = /\d orders?$/

test.describe("with orders and a form export", () => {
  test.beforeEach(async ({ app, openHistory }) => {
    await openHistory([
      createOrderTable({
        title: "Pedidos de marzo",
        updatedAt: "2024-03-12T15:00:00Z",
        orders: [ANA, { ...JOSE, products: "vela de soya", quantity: "2" }],
      }),
      createOrderTable({
        title: "Datos de envío",
        source: "form",
        formId: randomUUID(),
        updatedAt: "2024-02-20T15:00:00Z",
        orders: [
          { name: "Anita", phone: "9 6118 7131" },
          { name: "jose munoz", address: "Avenida Pajaritos #845" },
          { name: "Eva Lagos", phone: "+56987354087", district: "nunoa" },
        ],
      }),
    ])
    await app.setOffline(true)
    await openCustomers(app)
  })

  test("organising: each customer appears once, by phone or else by name and address", async ({
    app,
  }) => {
    await expect(app.getButton(CUSTOMER_ROW)).toHaveText([
      /Ana SandovalÑuñoa · 2 orders/,
      /Eva LagosÑuñoa · 1 order/,
      /José MuñozMaipú · 2 orders/,
    ])
  })

  test("organising: customer search ignores case, accents and phone spacing", async ({ app }) => {
    const searchField = app.getField("Name, phone or address")
    await searchField.fill("MUNOZ")
    await expect(app.getButton(CUSTOMER_ROW)).toHaveText([/José Muñoz/])
    await searchField.fill("9 8735 40")
    await expect(app.getButton(CUSTOMER_ROW)).toHaveText([/Eva Lagos/])
    await searchField.fill("Temuco")
    await expect(app.getText("No customers match")).toBeVisible()
  })

  test("organising: a district chip filters the customers", async ({ app }) => {
    await app.pressButton("Maipú 1")
    await expect(app.getButton(CUSTOMER_ROW)).toHaveText([/José Muñoz/])
    await app.pressButton("All 3")
    await expect(app.getButton(CUSTOMER_ROW)).toHaveCount(3)
  })

  test("organising: a customer can be called or messaged, and their address copied", async ({
    app,
    page,
    context,
  }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"])
    await app.pressButton("WhatsApp Eva Lagos")
    await app.pressButton(/^Ana Sandoval/)
    await app.pressButton("Call")
    await app.pressButton("WhatsApp")
    await app.pressButton(/^Copy Address/)

    await expect
      .poll(() => app.systemCalls)
      .toEqual([
        "[openUrl] https://wa.me/56987354087",
        "[openUrl] tel:+56961187131",
        "[openUrl] https://wa.me/56961187131",
      ])
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe("Los Aromos 120, Ñuñoa")
  })

  test("organising: a past order opens its table, where an edit updates the customer", async ({
    app,
    editor,
  }) => {
    await app.pressButton(/^José Muñoz/)
    await app.pressButton(/2 × vela de soya/)
    await editor.editCell(2, 2, "+56961187139")
    await app.pressButton("Save")
    await expect(app.getButton("Download Excel")).toBeEnabled()
    await app.pressButton("Back")

    await expect(app.getButton("Copy Phone: +56961187139")).toBeVisible()
  })

  test("organising: the customer list downloads as Excel", async ({ app }) => {
    expect((await downloadWorkbook(app)).rows).toEqual([
      ["Name", "Phone", "Address", "District", "Orders", "Last order"],
      ["Ana Sandoval", "+56961187131", "Los Aromos 120", "Ñuñoa", "2", "12 Mar 2024"],
      ["Eva Lagos", "+56987354087", "", "Ñuñoa", "1", "20 Feb 2024"],
      ["José Muñoz", "", "Av. Pajaritos 845", "Maipú", "2", "12 Mar 2024"],
    ])
  })
})

test.describe("scanning a known customer", () => {
  test.beforeEach(async ({ app, openHistory }) => {
    // The fixed scan's second row has +56982935962, "Av. Pajaritos 8489" and "2 velas de soya".
    const marcelo = {
      name: "Marcelo Palacios",
      phone: "+56982935902",
      address: "Av. Pajaritos 8489 dpto 772",
      products: "velas de soja",
    }
    await openHistory([createOrderTable({ orders: [marcelo] })], { extractor: "fixed" })
    await app.openTab("Scan")
    await scanImages(app, "orders", [SAMPLES.chat])
  })

  test("organising: a phone one digit from the saved one is flagged, not replaced", async ({
    app,
    editor,
  }) => {
    await expect(editor.getCell(2, 2)).toHaveAccessibleName(/\+56982935962.*to check/)
    await editor.getCell(2, 2).click()
    await expect(editor.sheet).toContainText(app.t("editor.review.reasons.differsFromCustomer"))

    await editor.pressSheetButton("+56982935902")

    await expect(editor.input).toHaveValue("+56982935902")
  })

  test("organising: a known customer's address and a known product are offered", async ({
    app,
    editor,
  }) => {
    await editor.getCell(2, 3).click()
    await expect(app.getButton("Av. Pajaritos 8489 dpto 772")).toBeVisible()
    await editor.dismissSheet()
    await editor.getCell(2, 5).click()
    await expect(app.getButton("2 velas de soja, 1 difusor")).toBeVisible()
  })
})

test("organising: without saved tables, Customers offers a scan", async ({ app, openHistory }) => {
  await openHistory([])
  await openCustomers(app)
  await expect(app.getText("No customers yet")).toBeVisible()

  await app.pressButton("Scan orders")

  await expect(app.getButton("Library")).toBeVisible()
})
