import { StyleSheet, View } from 'react-native';
import { radius } from '@/ui/theme';
import { useViewer } from './use-viewer';

const SEAM = 2;

/** One to four photos in a box of one shape, so that a list never shifts as they load. */
export function PhotoGrid({ urls }: { urls: string[] }) {
  const { tile, viewer } = useViewer(urls);
  if (urls.length === 0) return viewer;

  const tiles = urls.map((url) => tile(url, 'thumb'));
  const cut = tiles.length === 3 ? 1 : 2;
  return (
    <>
      <View style={styles.grid}>
        <View style={styles.row}>{tiles.slice(0, cut)}</View>
        {tiles.length > cut && <View style={styles.row}>{tiles.slice(cut)}</View>}
      </View>
      {viewer}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', aspectRatio: 4 / 3, gap: SEAM, borderRadius: radius.md, overflow: 'hidden' },
  row: { flex: 1, flexDirection: 'row', gap: SEAM },
});
