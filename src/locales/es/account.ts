import type { account as english } from "../en/account"

export const account: typeof english = {
  signedOut: "Inicia sesión para escanear pedidos y guardar tus tablas",
  plan: "Plan {{plan}}",
  activeUntil: "Activo hasta el {{date}}",
  noExpiry: "Sin fecha de término",
  meters: {
    scans: "Escaneos",
    activeForms: "Formularios activos",
    savedTables: "Tablas guardadas",
  },
  used: "{{used}} de {{limit}}",
  usedUnlimited: "{{used}} · sin límite",
  resets: "Se renuevan el {{date}}",
  upgrade: "Mejorar plan",
  language: "Idioma",
  languageHint: "También se usa en tus formularios y correos.",
  setPassword: "Crear contraseña",
  changePassword: "Cambiar contraseña",
  password: {
    current: "Contraseña actual",
    currentRequired: "Escribe tu contraseña actual",
    forgotten: "¿La olvidaste? Cierra sesión y entra con un código.",
    new: "Contraseña nueva",
    too_short: "Usa al menos {{length}} caracteres",
    too_long: "Esa contraseña es demasiado larga",
    otherDevices: "Se cerrará la sesión en tus otros dispositivos.",
    saved: "Contraseña guardada",
  },
  signOut: "Cerrar sesión",
  signOutAnyway: "Cerrar sesión igual",
  pendingTitle_one: "Falta sincronizar {{count}} cambio",
  pendingTitle_other: "Falta sincronizar {{count}} cambios",
  pendingMessage:
    "Los cambios sin sincronizar están solo en este teléfono. Se enviarán cuando vuelvas a iniciar sesión aquí.",
  delete: "Eliminar cuenta",
  deleteTitle: "¿Eliminar tu cuenta?",
  deleteMessage:
    "Se borran para siempre las tablas, fotos, formularios y respuestas de {{email}}. Si tienes una suscripción, cancélala aparte en tu tienda de apps.",
  deleteForever: "Eliminar todo",
  deleted: "Tu cuenta fue eliminada",
}
