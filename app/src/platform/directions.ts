import { Linking, Platform } from 'react-native';

/** Works in any browser, and opens the Google Maps app where there is one. */
export const webDirections = (address: string) =>
  `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(address)}`;

/** Hands an address to the phone's own maps app, or to the web if it has none. */
export function openDirections(address: string): Promise<unknown> {
  const place = encodeURIComponent(address);
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${place}&dirflg=d`,
    android: `geo:0,0?q=${place}`,
    default: webDirections(address),
  });
  return Linking.openURL(url).catch(() => Linking.openURL(webDirections(address)));
}
