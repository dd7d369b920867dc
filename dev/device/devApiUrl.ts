/** The dev API runs on the machine that serves the bundle. */
export function getDevApiUrl(hostname: string, port: string = process.env.EXPO_PUBLIC_API_PORT ?? '3000'): string {
  return `http://${hostname}:${port}`;
}
