import type { en } from './en';

export const fr: typeof en = {
  clubTime: '{{time}} (heure du club)',
  days: {
    yesterday: 'Hier',
    today: 'Aujourd’hui',
    tomorrow: 'Demain',
  },
  length: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  relative: {
    now: 'à l’instant',
    ago: {
      minutes: 'il y a {{count}} min',
      hours: 'il y a {{count}} h',
      days_one: 'il y a {{count}} jour',
      days_other: 'il y a {{count}} jours',
    },
    ahead: {
      minutes: 'dans {{count}} min',
      hours: 'dans {{count}} h',
      days_one: 'dans {{count}} jour',
      days_other: 'dans {{count}} jours',
    },
  },
  errors: {
    offline: 'Vous êtes hors ligne',
    unknown: 'Un problème est survenu. Veuillez réessayer.',
    bad_request: 'L’envoi a échoué. Veuillez réessayer.',
    unauthorized: 'Veuillez vous reconnecter.',
    forbidden: 'Votre compte ne permet pas cette action.',
    not_found: 'Cet élément n’est plus disponible.',
    too_large: 'C’est trop volumineux pour être envoyé.',
    invalid: 'Veuillez vérifier votre saisie.',
    rate_limited: 'Trop de tentatives. Patientez un peu, puis réessayez.',
    internal: 'Un problème est survenu de notre côté. Veuillez réessayer.',
    unavailable: 'Le service du club est indisponible. Réessayez dans un instant.',
  },
  fieldErrors: {
    required: 'Ce champ est obligatoire.',
    invalid_value: 'Veuillez vérifier cette valeur.',
    invalid_email: 'Saisissez une adresse e-mail comme nom@example.com.',
    invalid_date: 'Choisissez une date valide.',
    invalid_time: 'Choisissez une heure valide.',
    invalid_url: 'Saisissez une adresse web comme https://example.com.',
    not_a_number: 'Saisissez un nombre.',
    not_whole: 'Saisissez un nombre entier.',
    out_of_range: 'Doit être compris entre {{min}} et {{max}}.',
    too_short: 'Utilisez au moins {{min}} caractères.',
    too_long: 'Utilisez au plus {{max}} caractères.',
    too_few: 'Ajoutez-en au moins {{min}}.',
    too_many: 'La limite est de {{max}}.',
  },
};
