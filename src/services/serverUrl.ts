/** Validates the server address of a production build and removes its trailing slash. */
export function parseProductionServerUrl(serverUrl: string | undefined): string {
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${serverUrl ?? ''}"`);
  }
  return serverUrl.replace(/\/+$/, '');
}
