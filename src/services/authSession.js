import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens `url` in the system's sign-in browser. Resolves to the URL that starts with `returnUrl`, or null if closed. */
export async function openAuthSession(url, returnUrl) {
  const result = await openAuthSessionAsync(url, returnUrl);
  return result.type === 'success' ? result.url : null;
}
