import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { radius, space, useColours } from '@/ui/theme';
import { type Camera, milesPerPoint } from '../camera';

const YARDS_PER_MILE = 1760;
const LONGEST_BAR = 96;
const LENGTHS = [
  ...[200, 100, 50, 20, 10, 5, 2].map((miles) => ({ miles, name: `${miles} miles` })),
  { miles: 1, name: '1 mile' },
  { miles: 0.5, name: '½ mile' },
  ...[500, 200, 100, 50, 20, 10, 5].map((yards) => ({
    miles: yards / YARDS_PER_MILE,
    name: `${yards} yards`,
  })),
];

/** The scale bar, and the credit that GeoNames' licence asks for. */
export function Legend({ camera }: { camera: Camera }) {
  const colours = useColours();
  const perPoint = milesPerPoint(camera);
  const length = LENGTHS.find(({ miles }) => miles / perPoint <= LONGEST_BAR);
  const plate = [styles.plate, { backgroundColor: colours.surface }];
  return (
    <View style={styles.legend}>
      {length && (
        <View style={plate}>
          <View style={[styles.bar, { width: length.miles / perPoint, borderColor: colours.inkSoft }]} />
          <Text variant="detail" style={styles.words}>
            {length.name}
          </Text>
        </View>
      )}
      <View style={plate}>
        <Text variant="detail" style={styles.words}>
          Natural Earth · GeoNames
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
    pointerEvents: 'none',
  },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radius.sm,
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  words: { fontSize: 11, lineHeight: 20 },
});
