import type { en } from './en';

export const es: typeof en = {
  clubTime: '{{time}} (hora del club)',
  days: {
    yesterday: 'Ayer',
    today: 'Hoy',
    tomorrow: 'Mañana',
  },
  length: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  relative: {
    now: 'ahora mismo',
    ago: {
      minutes: 'hace {{count}} min',
      hours: 'hace {{count}} h',
      days_one: 'hace {{count}} día',
      days_other: 'hace {{count}} días',
    },
    ahead: {
      minutes: 'en {{count}} min',
      hours: 'en {{count}} h',
      days_one: 'en {{count}} día',
      days_other: 'en {{count}} días',
    },
  },
  errors: {
    offline: 'Estás sin conexión',
    unknown: 'Algo ha salido mal. Inténtalo de nuevo.',
    bad_request: 'No se ha podido enviar. Inténtalo de nuevo.',
    unauthorized: 'Vuelve a iniciar sesión.',
    forbidden: 'Tu cuenta no permite esta acción.',
    not_found: 'Esto ya no está disponible.',
    too_large: 'Es demasiado grande para enviarlo.',
    invalid: 'Revisa los datos introducidos.',
    rate_limited: 'Demasiados intentos. Espera un poco y vuelve a intentarlo.',
    internal: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
    unavailable: 'El servicio del club no está disponible. Inténtalo en un momento.',
  },
  fieldErrors: {
    required: 'Este campo es obligatorio.',
    invalid_value: 'Revisa este valor.',
    invalid_email: 'Escribe un correo como nombre@example.com.',
    invalid_date: 'Elige una fecha válida.',
    invalid_time: 'Elige una hora válida.',
    invalid_url: 'Escribe una dirección web como https://example.com.',
    not_a_number: 'Escribe un número.',
    not_whole: 'Escribe un número entero.',
    out_of_range: 'Debe estar entre {{min}} y {{max}}.',
    too_short: 'Usa al menos {{min}} caracteres.',
    too_long: 'Usa como máximo {{max}} caracteres.',
    too_few: 'Añade al menos {{min}}.',
    too_many: 'El límite es {{max}}.',
  },
};
