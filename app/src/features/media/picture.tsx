import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  label: string;
  fit: 'cover' | 'contain';
  onError?(): void;
}

/** Fills its parent. In a recycled list row it never shows the last row's picture while its own loads. */
export function Picture({ uri, label, fit, onError }: PictureProps) {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessible={label !== ''}
      alt={label}
      contentFit={fit}
      cachePolicy="memory-disk"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
