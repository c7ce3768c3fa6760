/** The server that served this page, unless another was named when the app was bundled. */
export function serverAddress(): string {
  return process.env.EXPO_PUBLIC_API_URL || location.origin;
}
