import type { en } from './en';

export const de: typeof en = {
  add: {
    video: 'Video hochladen',
    image: 'Bild hochladen',
    any: 'Video oder Bild hochladen',
  },
  accepted: {
    video: 'MP4 oder MOV, bis {{videoMb}} MB.',
    image: 'JPEG, PNG oder WebP, bis {{pictureMb}} MB.',
    any: 'Ein Video bis {{videoMb}} MB oder ein Bild bis {{pictureMb}} MB.',
  },
  notAVideo: 'Wähle ein MP4- oder MOV-Video.',
  uploading: 'Wird hochgeladen … {{share}}',
  stop: 'Hochladen abbrechen',
  remove: 'Entfernen',
  errors: {
    media_missing: 'Die Datei ist nicht angekommen. Wähle sie noch einmal aus.',
    media_too_large:
      'Diese Datei ist größer als {{maxMb}} MB. Kürze das Video und versuche es erneut.',
    media_unsupported: 'Wähle ein MP4- oder MOV-Video oder ein JPEG-, PNG- oder WebP-Bild.',
    video_unreadable:
      'Dieses Video ist beschädigt, daher lässt sich der Aufnahmeort nicht entfernen. Exportiere es erneut als MP4 und lade die Kopie hoch.',
    picture_too_large: 'Dieses Bild ist größer als {{maxMb}} MB. Wähle ein kleineres.',
    picture_unsupported: 'Wähle ein JPEG-, PNG- oder WebP-Bild.',
    picture_unreadable: 'Dieses Bild lässt sich nicht öffnen. Wähle ein anderes.',
  },
  fieldErrors: {
    upload_running: 'Warte, bis das Hochladen fertig ist.',
  },
};
