export { QrCamera } from './qr-camera';
export { useCameraAccess } from './use-camera-access';
