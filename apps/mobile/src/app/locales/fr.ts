import type { en } from './en';

export const fr: typeof en = {
  tabs: {
    Home: 'Accueil',
    Classes: 'Cours',
    Train: 'Séances',
    Progress: 'Progrès',
    Club: 'Club',
    Today: 'Ce jour',
    MyMembers: 'Membres',
    Timetable: 'Planning',
    Members: 'Membres',
    Messages: 'Messages',
    Manage: 'Gestion',
  },
  groups: {
    manageClasses: 'Cours',
    managePeople: 'Personnes',
    manageTraining: 'Entraînement',
    manageClub: 'Club',
  },
  elsewhere: {
    title: 'Déjà ouvert dans un autre onglet',
    message: 'Spotset fonctionne dans un seul onglet à la fois. Vos données vous suivent.',
    useHere: 'Utiliser ici',
  },
  failure: {
    title: 'Un problème est survenu',
    screen: 'Cet écran n’a pas pu s’afficher. Vos données enregistrées sont intactes.',
    storage:
      'Spotset n’a pas pu ouvrir son stockage sur cet appareil. Libérez de l’espace ou quittez la navigation privée, puis réessayez.',
    retry: 'Réessayer',
    back: 'Retour',
  },
};
