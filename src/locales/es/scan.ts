import type { scan as english } from "../en/scan"

export const scan: typeof english = {
  heading: "¿Qué vamos a escanear?",
  orders: {
    title: "Pedidos inteligentes",
    description: "Hojas de cuaderno y pantallazos, una fila por pedido.",
  },
  free: { title: "Tabla libre", description: "Cualquier tabla, con sus columnas" },
  scanOrders: "Escanear pedidos",
  scansLeft: "Quedan {{remaining}} de {{limit}} escaneos",
  unlimitedScans: "Escaneos ilimitados",
  usageOffline: "Verás tus escaneos al volver a conectarte",
  usageFailed: "No pudimos contar tus escaneos",
  freeScans: "{{limit}} escaneos gratis",
  unfinished: "Sigue donde quedaste",
  unsaved: "Sin guardar",
  waitingImages_one: "{{count}} imagen en espera",
  waitingImages_other: "{{count}} imágenes en espera",
  interrupted: "Escaneo interrumpido",
  recent: "Recientes",
}
