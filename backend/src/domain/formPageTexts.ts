import { MAX_CELL_LENGTH } from "./limits.ts"

const en = {
  optional: "Optional",
  choose: "Choose an option",
  noAnswer: "No answer",
  phonePlaceholder: "9 1234 5678",
  submit: "Send",
  submitAnother: "Send another response",
  description: "Fill in your details. You need no account.",
  madeWith: "Made with",
  describeRecipient: (shopName: string) =>
    `Your answers go only to ${shopName || "the seller who made this form"}.`,
  errors: {
    required: "This field is required.",
    tooLong: `Use at most ${MAX_CELL_LENGTH} characters.`,
    phone: "Enter one phone number with its 9 digits, like 9\u00a01234\u00a05678.",
    number: "Enter a number, like 2 or 1,5.",
    choice: "Choose one of the options.",
    rut: "Check the RUT and its last digit, like 12.345.678-5.",
    email: "Enter an e-mail like you@example.com.",
  },
  alerts: {
    invalid: { title: "Not sent yet", message: "Check the marked fields and send it again." },
    empty: { title: "Not sent yet", message: "Fill in at least one field." },
    describeTooSoon: (seconds: number) => ({
      title: "You just sent a response",
      message: `Wait ${seconds} s to send another. What you typed is still here.`,
    }),
    describeBusy: (seconds: number) => ({
      title: "Too many responses from this network",
      message: `Wait ${seconds} s and send it again. What you typed is still here.`,
    }),
  },
  pages: {
    sent: { title: "Thank you!", message: "Your answers were sent. You can close this page." },
    closed: {
      title: "This form is not accepting responses.",
      message: "Write to the person who sent you the link.",
    },
    notFound: {
      title: "We can’t find this form",
      message: "Check that the link is complete, or ask for a new one.",
    },
    tooLarge: {
      title: "Your answers are too long",
      message: "Go back, shorten them and send them again.",
    },
    failed: {
      title: "Something went wrong",
      message: "Wait a moment and reload this page to try again.",
    },
  },
}

const es: typeof en = {
  optional: "Opcional",
  choose: "Elige una opción",
  noAnswer: "Sin respuesta",
  phonePlaceholder: "9 1234 5678",
  submit: "Enviar",
  submitAnother: "Enviar otra respuesta",
  description: "Completa tus datos. No necesitas una cuenta.",
  madeWith: "Hecho con",
  describeRecipient: (shopName) =>
    `Tus respuestas solo le llegan a ${shopName || "la tienda que creó este formulario"}.`,
  errors: {
    required: "Completa este campo.",
    tooLong: `Usa como máximo ${MAX_CELL_LENGTH} caracteres.`,
    phone: "Escribe un teléfono con sus 9 dígitos, como 9\u00a01234\u00a05678.",
    number: "Escribe un número, como 2 o 1,5.",
    choice: "Elige una de las opciones.",
    rut: "Revisa el RUT y su dígito verificador, como 12.345.678-5.",
    email: "Escribe un correo como tu@ejemplo.cl.",
  },
  alerts: {
    invalid: {
      title: "Aún no se envía",
      message: "Revisa los campos marcados y envíalo de nuevo.",
    },
    empty: { title: "Aún no se envía", message: "Completa al menos un campo." },
    describeTooSoon: (seconds) => ({
      title: "Acabas de enviar una respuesta",
      message: `Espera ${seconds} s para enviar otra. Lo que escribiste sigue aquí.`,
    }),
    describeBusy: (seconds) => ({
      title: "Demasiadas respuestas desde esta red",
      message: `Espera ${seconds} s y envíalo de nuevo. Lo que escribiste sigue aquí.`,
    }),
  },
  pages: {
    sent: {
      title: "¡Gracias!",
      message: "Tus respuestas se enviaron. Ya puedes cerrar esta página.",
    },
    closed: {
      title: "Este formulario no está recibiendo respuestas.",
      message: "Escríbele a quien te envió el link.",
    },
    notFound: {
      title: "No encontramos este formulario",
      message: "Revisa que el link esté completo o pide uno nuevo.",
    },
    tooLarge: {
      title: "Tus respuestas son demasiado largas",
      message: "Vuelve atrás, acórtalas y envíalas de nuevo.",
    },
    failed: {
      title: "Algo salió mal",
      message: "Espera un momento y recarga esta página para reintentar.",
    },
  },
}

/** The texts of the public form, which the builder's preview also shows. */
export const FORM_PAGE_TEXTS = { en, es }
