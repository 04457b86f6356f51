/** The server's address. A release build takes only `https:`, since searches carry a position. */
export function checkedApiUrl(address: string | undefined, isRelease: boolean): string {
  const url = address?.trim().replace(/\/+$/, "") ?? "";
  if (!(isRelease ? /^https:\/\/\S+$/i : /^https?:\/\/\S+$/i).test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's https: address, not "${url}".`);
  }
  return url;
}
