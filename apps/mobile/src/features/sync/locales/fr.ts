import type { en } from './en';

export const fr: typeof en = {
  pending: 'En attente',
  refused: 'Non accepté',
  refusedTitle: 'Pour l’instant, seulement sur cet appareil',
  keptHere: 'Enregistré sur cet appareil. L’envoi se fera au retour de la connexion.',
  retry: 'Renvoyer',
  discard: 'Abandonner',
  discardTitle: 'Abandonner ce qui n’a pas été accepté ?',
  discardMessage:
    'La dernière version synchronisée revient. S’il n’y en a aucune, l’élément est supprimé.',
  unsent_one:
    '{{count}} modification n’a pas encore été envoyée. Elle reste sur cet appareil et partira à votre prochaine connexion ici.',
  unsent_other:
    '{{count}} modifications n’ont pas encore été envoyées. Elles restent sur cet appareil et partiront à votre prochaine connexion ici.',
};
