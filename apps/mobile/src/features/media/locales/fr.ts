import type { en } from './en';

export const fr: typeof en = {
  add: {
    video: 'Ajouter une vidéo',
    image: 'Ajouter une image',
    any: 'Ajouter une vidéo ou une image',
  },
  accepted: {
    video: 'MP4 ou MOV, jusqu’à {{videoMb}} Mo.',
    image: 'JPEG, PNG ou WebP, jusqu’à {{pictureMb}} Mo.',
    any: 'Une vidéo jusqu’à {{videoMb}} Mo ou une image jusqu’à {{pictureMb}} Mo.',
  },
  notAVideo: 'Choisissez une vidéo MP4 ou MOV.',
  uploading: 'Envoi… {{share}}',
  stop: 'Arrêter l’envoi',
  remove: 'Retirer',
  errors: {
    media_missing: 'Le fichier n’est pas arrivé. Choisissez-le à nouveau.',
    media_too_large: 'Ce fichier dépasse {{maxMb}} Mo. Raccourcissez la vidéo, puis réessayez.',
    media_unsupported: 'Choisissez une vidéo MP4 ou MOV, ou une image JPEG, PNG ou WebP.',
    video_unreadable:
      'Cette vidéo est endommagée : impossible d’en retirer le lieu de tournage. Exportez-la à nouveau en MP4, puis envoyez la copie.',
    picture_too_large: 'Cette image dépasse {{maxMb}} Mo. Choisissez-en une plus petite.',
    picture_unsupported: 'Choisissez une image JPEG, PNG ou WebP.',
    picture_unreadable: 'Impossible d’ouvrir cette image. Choisissez-en une autre.',
  },
  fieldErrors: {
    upload_running: 'Attendez la fin de l’envoi.',
  },
};
