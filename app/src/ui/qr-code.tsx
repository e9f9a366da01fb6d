import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in both themes, with the quiet border that scanners need. */
export function QrCode({ text, label, size = 240 }: { text: string; label: string; size?: number }) {
  const { data, size: modules } = encode(text, { ecc: 'M', border: 4 });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <Svg role="img" aria-label={label} width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
      <Rect width={modules} height={modules} rx={1} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
