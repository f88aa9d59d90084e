/** Returns the address of the development server, which runs on the same `host` as Metro. */
export function getServerUrl(host: string): string {
  return `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}`
}
