import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/ui/tappable';
import { Photo } from './photo';
import { photoLabel } from './photo-pager';
import { PhotoViewer } from './photo-viewer';

/** Tiles for a set of photos, and the viewer that a tap on one opens. */
export function useViewer(urls: string[]) {
  // It keeps its own list, since a refresh may recycle the row behind it.
  const [open, setOpen] = useState<{ urls: string[]; first: number }>();
  return {
    viewer: open && <PhotoViewer {...open} onClose={() => setOpen(undefined)} />,
    tile: (url: string, size: 'thumb' | 'full') => (
      <Tappable
        key={urls.indexOf(url)}
        aria-label={photoLabel(urls.indexOf(url), urls.length)}
        onPress={() => setOpen({ urls, first: urls.indexOf(url) })}
        // Drawn inside, where the rounded corners can't clip it.
        style={{ flex: 1, outlineOffset: -2 }}
      >
        <Photo url={url} size={size} label="" style={[StyleSheet.absoluteFill, { zIndex: -1 }]} />
      </Tappable>
    ),
  };
}
