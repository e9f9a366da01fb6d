import Svg, { Path } from 'react-native-svg';
import { type Colour, useColours } from './theme';

const POINTS = 72;

/** Good years and lean ones, around a pith that sits off centre. */
function ringPath(ring: number, count: number): string {
  const age = (ring + 1) / count;
  const reach = 45 * age + (count > 4 ? Math.sin(ring * 2.4) * (11 / count) : 0);
  const points = Array.from({ length: POINTS }, (_, step) => {
    const angle = (step / POINTS) * 2 * Math.PI;
    const distance = reach * (1 + 0.022 * Math.sin(3 * angle + age * 2) + 0.01 * Math.sin(5 * angle + 1));
    const drift = 6 * (1 - age);
    return `${(50 - drift + distance * Math.cos(angle)).toFixed(2)} ${(50 + drift + distance * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

interface Props {
  size: number;
  count: number;
  colour: Colour;
  /** In points, whatever the size. */
  weight?: number;
}

/** The growth rings of a cut stem: the app's mark and its only picture. */
export function Rings({ size, count, colour, weight = 2 }: Props) {
  const path = Array.from({ length: count }, (_, ring) => ringPath(ring, count)).join('');
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={path} fill="none" stroke={useColours()[colour]} strokeWidth={(weight * 100) / size} />
    </Svg>
  );
}
