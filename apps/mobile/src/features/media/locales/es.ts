import type { en } from './en';

export const es: typeof en = {
  add: {
    video: 'Subir un vídeo',
    image: 'Subir una imagen',
    any: 'Subir un vídeo o una imagen',
  },
  accepted: {
    video: 'MP4 o MOV, hasta {{videoMb}} MB.',
    image: 'JPEG, PNG o WebP, hasta {{pictureMb}} MB.',
    any: 'Un vídeo de hasta {{videoMb}} MB o una imagen de hasta {{pictureMb}} MB.',
  },
  notAVideo: 'Elige un vídeo MP4 o MOV.',
  uploading: 'Subiendo… {{share}}',
  stop: 'Detener la subida',
  remove: 'Quitar',
  errors: {
    media_missing: 'El archivo no ha llegado. Vuelve a elegirlo.',
    media_too_large: 'Este archivo supera los {{maxMb}} MB. Acorta el vídeo y vuelve a intentarlo.',
    media_unsupported: 'Elige un vídeo MP4 o MOV, o una imagen JPEG, PNG o WebP.',
    video_unreadable:
      'Este vídeo está dañado y no se le puede quitar el lugar de grabación. Vuelve a exportarlo como MP4 y sube la copia.',
    picture_too_large: 'Esta imagen supera los {{maxMb}} MB. Elige una más pequeña.',
    picture_unsupported: 'Elige una imagen JPEG, PNG o WebP.',
    picture_unreadable: 'No se ha podido abrir esta imagen. Elige otra.',
  },
  fieldErrors: {
    upload_running: 'Espera a que termine la subida.',
  },
};
