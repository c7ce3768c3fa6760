import type { en } from './en';

export const de: typeof en = {
  clubTime: '{{time}} (Clubzeit)',
  days: {
    yesterday: 'Gestern',
    today: 'Heute',
    tomorrow: 'Morgen',
  },
  length: {
    minutes: '{{minutes}} Min.',
    hours: '{{hours}} Std.',
    hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
  },
  relative: {
    now: 'gerade eben',
    ago: {
      minutes: 'vor {{count}} Min.',
      hours: 'vor {{count}} Std.',
      days_one: 'vor {{count}} Tag',
      days_other: 'vor {{count}} Tagen',
    },
    ahead: {
      minutes: 'in {{count}} Min.',
      hours: 'in {{count}} Std.',
      days_one: 'in {{count}} Tag',
      days_other: 'in {{count}} Tagen',
    },
  },
  errors: {
    offline: 'Du bist offline',
    unknown: 'Etwas ist schiefgelaufen. Bitte versuche es erneut.',
    bad_request: 'Das konnte nicht gesendet werden. Bitte versuche es erneut.',
    unauthorized: 'Bitte melde dich erneut an.',
    forbidden: 'Dein Konto darf das nicht.',
    not_found: 'Das ist nicht mehr verfügbar.',
    conflict: 'Jemand hat das gleichzeitig geändert. Prüfe es und versuche es erneut.',
    too_large: 'Das ist zu groß zum Senden.',
    invalid: 'Bitte prüfe deine Eingaben.',
    rate_limited: 'Zu viele Versuche. Warte kurz und versuche es dann erneut.',
    internal: 'Bei uns ist etwas schiefgelaufen. Bitte versuche es erneut.',
    unavailable:
      'Der Dienst des Clubs ist gerade nicht erreichbar. Versuche es gleich noch einmal.',
  },
  retryLater: 'Zu viele Versuche. Versuche es in {{minutes}} Min. erneut.',
  fieldErrors: {
    required: 'Bitte ausfüllen.',
    invalid_value: 'Bitte prüfe diesen Wert.',
    invalid_email: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
    invalid_date: 'Wähle ein gültiges Datum.',
    invalid_time: 'Wähle eine gültige Uhrzeit.',
    invalid_url: 'Gib eine Webadresse wie https://example.com ein.',
    not_a_number: 'Gib eine Zahl ein.',
    not_whole: 'Gib eine ganze Zahl ein.',
    out_of_range: 'Muss zwischen {{min}} und {{max}} liegen.',
    too_short: 'Verwende mindestens {{min}} Zeichen.',
    too_long: 'Verwende höchstens {{max}} Zeichen.',
    too_few: 'Füge mindestens {{min}} hinzu.',
    too_many: 'Höchstens {{max}} sind möglich.',
  },
};
