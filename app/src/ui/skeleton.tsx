import { type DimensionValue, View } from 'react-native';
import { Card, Column } from './layout';
import { radius, useColours } from './theme';

function Bar({ width, height }: { width: DimensionValue; height: number }) {
  return <View style={{ width, height, borderRadius: radius.sm, backgroundColor: useColours().sunken }} />;
}

export function Skeleton() {
  return (
    <Column gap="md" role="progressbar" aria-label="Loading" accessible>
      {(['70%', '55%', '80%'] as const).map((width) => (
        <Card key={width}>
          <Bar width={width} height={22} />
          <Bar width="40%" height={14} />
          <Bar width="90%" height={14} />
        </Card>
      ))}
    </Column>
  );
}
