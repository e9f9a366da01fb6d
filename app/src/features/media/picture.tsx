import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  label: string;
  fit: 'cover' | 'contain';
  /** For a private picture, which is then kept off the disk. */
  token?: string;
  onError?(): void;
}

/** Fills its parent. In a recycled list row it never shows the last row's picture while its own loads. */
export function Picture({ uri, label, fit, token, onError }: PictureProps) {
  return (
    <Image
      source={{ uri, headers: token ? { authorization: `Bearer ${token}` } : undefined }}
      recyclingKey={uri}
      accessible={label !== ''}
      alt={label}
      contentFit={fit}
      cachePolicy={token ? 'memory' : 'memory-disk'}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
