import type { PictureProps } from './picture';

/** A browser already caches and decodes off the main thread, so expo-image would only add to the download. */
export function Picture({ uri, label, fit, onError }: PictureProps) {
  return (
    <img
      key={uri}
      src={uri}
      alt={label}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
