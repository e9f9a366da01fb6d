import { setStringAsync } from 'expo-clipboard';

export async function shareLink(url: string, message: string): Promise<'shared' | 'copied'> {
  if (navigator.share) {
    // It rejects when the person closes the sheet, which is no failure.
    await navigator.share({ url, text: message }).catch(() => undefined);
    return 'shared';
  }
  await setStringAsync(url);
  return 'copied';
}
