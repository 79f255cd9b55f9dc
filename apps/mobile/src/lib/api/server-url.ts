/** Returns the absolute URL of a path on the server, such as a photo's `url`. */
export function getServerUrl(path = ''): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  return apiUrl.replace(/\/$/, '') + path;
}
