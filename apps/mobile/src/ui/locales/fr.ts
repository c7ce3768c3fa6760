import type { en } from './en';

export const fr: typeof en = {
  back: 'Retour',
  goBack: 'Revenir',
  close: 'Fermer',
  done: 'Terminé',
  notNow: 'Pas maintenant',
  loading: 'Chargement',
  retry: 'Réessayer',
  save: 'Enregistrer',
  saved: 'Enregistré',
  search: 'Rechercher',
  clearSearch: 'Effacer',
  clear: 'Effacer : {{label}}',
  choose: 'Choisir',
  optional: 'Facultatif',
  show: 'Afficher',
  hide: 'Masquer',
  nothingOpen: 'Choisissez un élément de la liste pour l’afficher ici.',
  noMatch: {
    title: 'Aucun résultat',
    message: 'Vérifiez l’orthographe ou essayez avec moins de mots.',
    action: 'Tout afficher',
  },
  noOptions: 'Il n’y a encore rien à choisir.',
  failed: 'Chargement impossible',
  offline: {
    title: 'Vous êtes hors ligne',
    message:
      'Ce contenu n’est pas encore sur votre appareil. Connectez-vous au réseau pour le voir.',
  },
  stale: {
    failed: 'Ces données sont peut-être anciennes',
    age: 'Dernière mise à jour {{when}}',
  },
  discard: {
    title: 'Abandonner vos modifications ?',
    message: 'Votre saisie n’a pas été enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  video: {
    play: 'Lire la vidéo : {{title}}',
    failed: 'La vidéo n’a pas pu être chargée',
  },
  camera: {
    view: 'Vue de la caméra',
    askTitle: 'Scannez avec votre caméra',
    askMessage: 'Spotset n’utilise la caméra que pour lire les codes QR. Rien n’est enregistré.',
    allow: 'Autoriser la caméra',
    deniedTitle: 'L’accès à la caméra est désactivé',
    deniedMessage: 'Pour scanner, autorisez la caméra pour Spotset dans vos réglages.',
    settings: 'Ouvrir les réglages',
    failed: 'La caméra n’a pas démarré',
  },
};
