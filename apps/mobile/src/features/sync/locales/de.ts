import type { en } from './en';

export const de: typeof en = {
  pending: 'Ausstehend',
  refused: 'Nicht angenommen',
  refusedTitle: 'Vorerst nur auf diesem Gerät',
  keptHere: 'Auf diesem Gerät gespeichert. Die Übertragung folgt, sobald du wieder online bist.',
  retry: 'Erneut senden',
  discard: 'Verwerfen',
  discardTitle: 'Abgelehnte Änderung verwerfen?',
  discardMessage:
    'Die zuletzt übertragene Fassung kommt zurück. Gibt es keine, wird der Eintrag gelöscht.',
  unsent_one:
    '{{count}} Änderung wurde noch nicht gesendet. Sie bleibt auf diesem Gerät, bis du dich hier wieder anmeldest.',
  unsent_other:
    '{{count}} Änderungen wurden noch nicht gesendet. Sie bleiben auf diesem Gerät, bis du dich hier wieder anmeldest.',
};
