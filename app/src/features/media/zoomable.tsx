import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { MAX_ZOOM } from './zoom';

/** On iOS a scroll view zooms by itself. */
export function Zoomable({ children }: { children: ReactNode }) {
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM} centerContent contentContainerStyle={{ flex: 1 }}>
      {children}
    </ScrollView>
  );
}
