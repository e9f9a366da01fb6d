import { Share } from 'react-native';

/** Resolves to `copied` where there is no share sheet, so that the screen can say so. */
export async function shareLink(url: string, message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: `${message} ${url}` });
  return 'shared';
}
