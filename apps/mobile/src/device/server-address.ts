/** The club's server, as it was named when the app was bundled. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Bundle the app with EXPO_PUBLIC_API_URL, the server's address.");
  return address;
}
