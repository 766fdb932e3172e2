import type { plans as english } from "../en/plans"

export const plans: typeof english = {
  upgrade: "Mejorar",
  choose: "Elige tu plan",
  subscription: "Suscripción",
  reached: {
    scans: "Necesitas más escaneos",
    activeForms: "Llegaste al límite de formularios activos",
    savedTables: "Llegaste al límite de tablas guardadas",
  },
  names: { demo: "Demo", pro: "Pro", max: "Max" },
  summaries: {
    demo: "{{scans}} escaneos en total, {{activeForms}} formulario activo y {{savedTables}} tablas guardadas",
    pro: "{{scans}} escaneos al mes, {{activeForms}} formularios activos y {{savedTables}} tablas guardadas",
    max: "Escaneos, formularios y tablas sin límite",
  },
  current: "Tu plan",
  free: "Gratis",
  monthlyPrice: "{{price}} al mes",
  purchase: "Contratar {{plan}}",
  waitingForStore: "Esperando a la tienda…",
  restore: "Restaurar compras",
  terms: "Se renueva cada mes. Cancela cuando quieras en tu tienda de apps.",
  unavailable: "Las compras no están disponibles en esta versión.",
  pricesFailed: "No cargaron los precios",
  outcomes: {
    cancelled: "Compra cancelada. No se te cobró nada.",
    refused: "La tienda rechazó el pago. Revisa tu medio de pago.",
    purchased: { title: "Ya tienes {{plan}}", message: "Tus nuevos límites corren desde ahora." },
    restored: {
      title: "Plan {{plan}} restaurado",
      message: "Tu suscripción está activa de nuevo.",
    },
    nothingToRestore: {
      title: "No hay nada que restaurar",
      message: "Esta cuenta de la tienda no tiene una suscripción activa de Anotao.",
    },
    pending: {
      title: "Pago pendiente",
      message: "Cuando la tienda lo apruebe, toca Restaurar compras en Cuenta.",
    },
    awaitingServer: {
      title: "Pago recibido",
      message: "No pudimos conectar con Anotao. Tu plan se activará apenas vuelva la conexión.",
    },
  },
}
