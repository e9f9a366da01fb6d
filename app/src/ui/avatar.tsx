import { Image, View } from 'react-native';
import { SERVER_ORIGIN } from '@/platform/server-origin';
import { Icon } from './icon';
import { Text } from './text';
import { radius, useColours } from './theme';

function initialsOf(name: string): string {
  return (name.match(/(?:^|\s)\p{L}/gu) ?? []).slice(0, 2).join('').replace(/\s/g, '').toUpperCase();
}

/** Always beside the person's name, so screen readers skip it. */
export function Avatar({
  name,
  photoUrl,
  size = 48,
}: {
  name: string;
  photoUrl: string | null;
  size?: number;
}) {
  const circle = { width: size, height: size, borderRadius: radius.round };
  const backgroundColor = useColours().brandTint;
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[circle, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}>
      {initials ? (
        <Text variant={size > 56 ? 'title' : 'heading'} colour="brand" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="me" size={size / 2} colour="brand" />
      )}
      {photoUrl && (
        <Image
          source={{ uri: `${SERVER_ORIGIN}${photoUrl}?size=thumb` }}
          style={[circle, { position: 'absolute' }]}
        />
      )}
    </View>
  );
}
