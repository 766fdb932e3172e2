import type { auth as english } from "../en/auth"

export const auth: typeof english = {
  headline: "No copies más pedidos a mano",
  email: "Correo",
  emailPlaceholder: "tu@ejemplo.cl",
  password: "Contraseña",
  showPassword: "Mostrar caracteres",
  hidePassword: "Ocultar caracteres",
  invalidEmail: "Escribe un correo como tu@ejemplo.cl",
  missingPassword: "Escribe tu contraseña o pide un código",
  sendCode: "Enviar código",
  codeHint: "¿Primera vez u olvidaste tu clave? Entra con un código.",
  lookAround: "Primero quiero mirar",
  sessionExpired: "Tu sesión terminó. Vuelve a entrar: tu trabajo sigue en este teléfono.",
  codeTitle: "Ingresa tu código",
  code: "Código",
  checkEmail: "Revisa tu correo",
  codeSent: "Enviamos un código de {{digitCount}} dígitos a {{email}}",
  codeLifetime: "Sirve por {{minutes}} minutos. ¿No llegó? Revisa el spam.",
  resend: "Enviar otro código",
  resendIn: "Otro código en {{seconds}} s",
  codeResent: "Te enviamos un código nuevo",
}
