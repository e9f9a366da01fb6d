import { View } from 'react-native';
import { radius } from '@/ui/theme';
import { PhotoPager } from './photo-pager';
import { useViewer } from './use-viewer';

/** Photos to swipe through, one at a time. A tap opens the viewer. */
export function PhotoGallery({ urls }: { urls: string[] }) {
  const { tile, viewer } = useViewer(urls);
  if (urls.length === 0) return null;
  return (
    <View style={{ width: '100%', aspectRatio: 4 / 3, borderRadius: radius.lg, overflow: 'hidden' }}>
      <PhotoPager key={urls.join()} urls={urls}>
        {(url) => tile(url, 'full')}
      </PhotoPager>
      {viewer}
    </View>
  );
}
