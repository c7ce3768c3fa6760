import type { en } from './en';

export const es: typeof en = {
  title: 'Información del club',
  entry: 'Horario y dirección',
  state: {
    openAlways: 'Abierto las 24 horas',
    openUntil: 'Abierto · cierre {{time}}',
    openUntilDay: 'Abierto hasta el {{day}}, {{time}}',
    opensToday: 'Abre hoy, {{time}}',
    opensWeekday: 'Abre el {{day}}, {{time}}',
    opensDate: 'Abre el {{day}}, {{time}}',
    closedFor: 'Hoy cerrado: {{reason}}',
  },
  hours: {
    title: 'Horario del club',
    closed: 'Cerrado',
    allDay: '24 horas',
    today: 'Hoy',
  },
  closures: 'Próximos cierres',
  reach: 'Dónde estamos',
  write: 'Escribir al club',
  fields: {
    name: 'Nombre del club',
    address: 'Dirección',
    phone: 'Teléfono',
    email: 'Correo electrónico',
    website: 'Sitio web',
  },
  copied: 'Copiado al portapapeles',
  noApp: 'Ninguna app de este dispositivo puede abrirlo.',
  empty: {
    title: 'Aún no hay nada',
    message: 'El club aún no ha añadido su horario ni su dirección. Pregunta en recepción.',
  },
  setup: {
    name: {
      why: 'Tu club aún no tiene nombre para sus tarjetas y correos.',
      action: 'Poner nombre al club',
    },
    hours: {
      why: 'Los socios aún no ven cuándo abre el club.',
      action: 'Definir el horario',
    },
  },
  edit: {
    nameHint: 'Aparece en la tarjeta de socio, al iniciar sesión y en los correos.',
    missing: 'Sin configurar',
    hoursHint:
      'Si el cierre es anterior a la apertura, cae al día siguiente. De 00:00 a 00:00 es todo el día.',
    opens: '{{day}}, tramo {{number}}: apertura',
    closes: '{{day}}, tramo {{number}}: cierre',
    removePeriod: 'Quitar el último',
    nextDay: 'Cierra el {{day}}.',
    addPeriod: 'Añadir un tramo',
    copy: 'Igual que el {{day}}',
  },
  fieldErrors: {
    invalid_phone: 'Escribe un número de teléfono, sin letras.',
    hours_overlap: 'Este tramo empieza antes de que acabe el anterior.',
    closure_ends_before_start: 'El último día no puede ser anterior al primero.',
    closure_too_long: 'Un cierre puede durar {{max}} días como máximo.',
  },
};
