import type { en } from './en';

export const de: typeof en = {
  pending: 'Ausstehend',
  refused: 'Nicht angenommen',
  refusedTitle: 'Vorerst nur auf diesem Gerät',
  keptHere: 'Auf diesem Gerät gespeichert. Es wird übertragen, sobald du wieder online bist.',
  retry: 'Erneut senden',
  discard: 'Verwerfen',
  discardTitle: 'Nicht Angenommenes verwerfen?',
  discardMessage: 'Die zuletzt übertragene Fassung kommt zurück. Gibt es keine, wird es gelöscht.',
};
