import type { en } from './en';

export const fr: typeof en = {
  title: 'Infos du club',
  entry: 'Horaires et adresse',
  state: {
    openAlways: 'Ouvert 24 h/24',
    openUntil: 'Ouvert jusqu’à {{time}}',
    openUntilDay: 'Ouvert jusqu’à {{day}} {{time}}',
    opensToday: 'Ouvre aujourd’hui à {{time}}',
    opensWeekday: 'Ouvre {{day}} à {{time}}',
    opensDate: 'Ouvre le {{day}} à {{time}}',
    closedFor: 'Fermé aujourd’hui : {{reason}}',
  },
  hours: {
    title: 'Horaires',
    closed: 'Fermé',
    allDay: '24 h/24',
    today: 'Aujourd’hui',
  },
  closures: 'Fermetures à venir',
  reach: 'Nous joindre',
  write: 'Écrire au club',
  fields: {
    name: 'Nom du club',
    address: 'Adresse',
    phone: 'Téléphone',
    email: 'E-mail',
    website: 'Site web',
  },
  copied: 'Copié dans le presse-papiers',
  noApp: 'Aucune application de cet appareil ne peut l’ouvrir.',
  empty: {
    title: 'Rien pour l’instant',
    message:
      'Le club n’a pas encore indiqué ses horaires ni son adresse. Renseignez-vous à l’accueil.',
  },
  setup: {
    name: {
      why: 'Votre club n’a pas encore de nom pour ses cartes et ses e-mails.',
      action: 'Nommer le club',
    },
    hours: {
      why: 'Les membres ne voient pas encore vos horaires.',
      action: 'Saisir les horaires',
    },
  },
  edit: {
    nameHint: 'Affiché sur la carte de membre, à la connexion et dans les e-mails.',
    missing: 'À renseigner',
    hoursHint:
      'Une fermeture antérieure à l’ouverture a lieu le lendemain. De 00:00 à 00:00, c’est toute la journée.',
    opens: '{{day}}, plage {{number}} : ouverture',
    closes: '{{day}}, plage {{number}} : fermeture',
    removePeriod: 'Retirer la dernière',
    nextDay: 'Ferme le {{day}}.',
    addPeriod: 'Ajouter une plage',
    copy: 'Comme le {{day}}',
  },
  fieldErrors: {
    invalid_phone: 'Saisissez un numéro de téléphone, sans lettres.',
    hours_overlap: 'Cette plage commence avant la fin de la précédente.',
    closure_ends_before_start: 'Le dernier jour ne peut pas précéder le premier.',
    closure_too_long: 'Une fermeture dure au plus {{max}} jours.',
  },
};
