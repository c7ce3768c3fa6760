import type { en } from './en';

export const de: typeof en = {
  tabs: {
    Home: 'Start',
    Classes: 'Kurse',
    Train: 'Training',
    Progress: 'Fortschritt',
    Club: 'Club',
    Today: 'Heute',
    MyMembers: 'Mitglieder',
    Timetable: 'Kursplan',
    Members: 'Mitglieder',
    Messages: 'Anfragen',
    Manage: 'Admin',
  },
  groups: {
    manageClasses: 'Kurse',
    managePeople: 'Personen',
    manageTraining: 'Training',
    manageClub: 'Club',
  },
  elsewhere: {
    title: 'Schon in einem anderen Tab geöffnet',
    message: 'Spotset läuft immer nur in einem Tab. Deine Daten kommen mit.',
    useHere: 'Hier verwenden',
  },
  failure: {
    title: 'Etwas ist schiefgelaufen',
    screen: 'Diese Ansicht konnte nicht angezeigt werden. Gespeichertes bleibt erhalten.',
    storage:
      'Spotset konnte seinen Speicher auf diesem Gerät nicht öffnen. Schaffe Platz oder verlasse den privaten Modus und versuche es erneut.',
    retry: 'Erneut versuchen',
    back: 'Zurück',
  },
};
