import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { radius, useColours } from './theme';

export function IconTile({ icon, size = 40 }: { icon: IconName; size?: number }) {
  const tile = {
    width: size,
    height: size,
    borderRadius: radius.md,
    backgroundColor: useColours().brandTint,
  };
  return (
    <View style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={icon} size={size * 0.52} colour="brand" />
    </View>
  );
}
