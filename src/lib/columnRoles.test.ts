import type { Column } from "@domain/tables"
import { findColumnByRole, inferColumnRole } from "./columnRoles"

test.each([
  ["Name", "name"],
  ["Nombre y apellido", "name"],
  ["Teléfono del cliente", "phone"],
  ["Nombre del producto", "products"],
  ["Dirección de correo", "email"],
  ["COMUNA", "district"],
  ["N° de pedido", undefined],
  ["Hotel", undefined],
])("the header %s has the role %s", (header, expectedRole) => {
  expect(inferColumnRole(header)).toBe(expectedRole)
})

test("a renamed column keeps its role over another column's header", () => {
  const columns: Column[] = [
    { id: "a", name: "Nombre", kind: "text", order: 0 },
    { id: "b", name: "Quién", kind: "text", order: 1, role: "name" },
  ]

  expect(findColumnByRole(columns, "name")?.id).toBe("b")
})
