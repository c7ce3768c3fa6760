import type { en } from './en';

export const es: typeof en = {
  tabs: {
    Home: 'Inicio',
    Classes: 'Clases',
    Train: 'Entrenar',
    Progress: 'Progreso',
    Club: 'Club',
    Today: 'Hoy',
    MyMembers: 'Socios',
    Timetable: 'Horario',
    Members: 'Socios',
    Messages: 'Mensajes',
    Manage: 'Gestión',
  },
  groups: {
    manageClasses: 'Clases',
    managePeople: 'Personas',
    manageTraining: 'Entrenamiento',
    manageClub: 'Club',
  },
  elsewhere: {
    title: 'Ya abierto en otra pestaña',
    message: 'Spotset funciona en una sola pestaña a la vez. Tus datos van contigo.',
    useHere: 'Usar aquí',
  },
  failure: {
    title: 'Algo ha salido mal',
    screen: 'No se ha podido mostrar esta pantalla. Lo que guardaste está a salvo.',
    storage:
      'Spotset no ha podido abrir su almacenamiento en este dispositivo. Libera espacio o sal de la navegación privada e inténtalo de nuevo.',
    retry: 'Reintentar',
    back: 'Volver',
  },
};
