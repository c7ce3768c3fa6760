import type { en } from './en';

export const de: typeof en = {
  title: 'Club-Infos',
  entry: 'Zeiten und Adresse',
  state: {
    openAlways: 'Rund um die Uhr geöffnet',
    openUntil: 'Geöffnet bis {{time}}',
    openUntilDay: 'Geöffnet bis {{day}}, {{time}}',
    opensToday: 'Öffnet heute um {{time}}',
    opensWeekday: 'Öffnet {{day}} um {{time}}',
    opensDate: 'Öffnet am {{day}} um {{time}}',
    closedFor: 'Heute geschlossen: {{reason}}',
  },
  hours: {
    title: 'Öffnungszeiten',
    closed: 'Geschlossen',
    allDay: '24 Stunden',
    today: 'Heute',
  },
  closures: 'Kommende Schließtage',
  reach: 'So erreichst du uns',
  write: 'Dem Club schreiben',
  fields: {
    name: 'Name des Clubs',
    address: 'Adresse',
    phone: 'Telefon',
    email: 'E-Mail',
    website: 'Website',
  },
  copied: 'In die Zwischenablage kopiert',
  noApp: 'Keine App auf diesem Gerät kann das öffnen.',
  empty: {
    title: 'Noch keine Angaben',
    message:
      'Der Club hat Öffnungszeiten und Adresse noch nicht eingetragen. Frag am Empfang nach.',
  },
  setup: {
    name: {
      why: 'Dein Club hat noch keinen Namen für Karten und E-Mails.',
      action: 'Club benennen',
    },
    hours: {
      why: 'Mitglieder sehen noch nicht, wann geöffnet ist.',
      action: 'Zeiten eintragen',
    },
  },
  edit: {
    nameHint: 'Steht auf der Clubkarte, bei der Anmeldung und in E-Mails.',
    missing: 'Noch nicht eingerichtet',
    hoursHint:
      'Liegt das Ende vor dem Beginn, gilt es am nächsten Tag. 00:00 bis 00:00 ist der ganze Tag.',
    opens: '{{day}}, Zeitraum {{number}}: öffnet',
    closes: '{{day}}, Zeitraum {{number}}: schließt',
    removePeriod: 'Letzte entfernen',
    nextDay: 'Schließt am {{day}}.',
    addPeriod: 'Weitere Zeit',
    copy: 'Wie {{day}}',
  },
  fieldErrors: {
    invalid_phone: 'Gib eine Telefonnummer ohne Buchstaben ein.',
    hours_overlap: 'Diese Zeit beginnt, bevor die vorige endet.',
    closure_ends_before_start: 'Der letzte Tag darf nicht vor dem ersten liegen.',
    closure_too_long: 'Eine Schließung darf höchstens {{max}} Tage dauern.',
  },
};
