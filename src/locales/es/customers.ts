import type { customers as english } from "../en/customers"

export const customers: typeof english = {
  search: "Nombre, teléfono o dirección",
  all: "Todos",
  unnamed: "Sin nombre",
  orderCount_one: "{{count}} pedido",
  orderCount_other: "{{count}} pedidos",
  openWhatsApp: "WhatsApp a {{name}}",
  emptyTitle: "Aún no tienes clientes",
  emptyMessage: "Aparecerán aquí cuando guardes una tabla con nombres y teléfonos o direcciones.",
  noResultsTitle: "Ningún cliente coincide",
  noResultsMessage: "Prueba con parte de un nombre, un teléfono o una dirección.",
  missingTitle: "Este cliente ya no está en tus tablas",
  missingMessage: "Se eliminaron sus pedidos o cambiaron sus datos.",
  showAll: "Ver todos los clientes",
  title: "Cliente",
  pastOrders: "Pedidos anteriores",
  copyField: "Copiar {{field}}: {{value}}",
  orderCountColumn: "Pedidos",
  lastOrderColumn: "Último pedido",
}
