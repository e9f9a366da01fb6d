import type { Point } from '@treejobs/domain/geo/distance';
import { memo, useMemo } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useColours } from '@/ui/theme';
import { extentOf, project, type Sheet, toScreen, travelRing, worldWidth, type XY } from '../camera';
import type { Marker } from '../clusters';
import { TRAVEL_CIRCLE } from '../marker';
import { ABROAD_PATH, BORDERS_PATH, ISLES_PATH, ORIGIN, PATH_WORLD, TOWNS, toPathUnits } from './data';
import { fontSizeOf, type Label, placeLabels } from './labels';

const FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});
const LONGEST_LABEL = 160;

interface Props {
  sheet: Sheet;
  centre: Point;
  radiusMiles: number;
  markers: Marker[];
}

/** Everything under the markers: land, the travel circle and towns. */
export const Ground = memo(function Ground({ sheet, centre, radiusMiles, markers }: Props) {
  const colours = useColours();
  const ring = useMemo(
    () => `M${travelRing(centre, radiusMiles).map(toPathUnits).join('L')}Z`,
    [centre, radiusMiles],
  );
  const origin = toScreen(ORIGIN, sheet, sheet);
  const scale = worldWidth(sheet.zoom) / PATH_WORLD;
  // Laid out at half zooms, so that names hold still through a pinch.
  const labelZoom = Math.floor(sheet.zoom * 2) / 2;
  const labels = placeLabels(TOWNS, extentOf(sheet, LONGEST_LABEL), labelZoom, markers, project(centre));

  return (
    <Svg width={sheet.width} height={sheet.height}>
      <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`} strokeLinejoin="round">
        <Path d={ABROAD_PATH} fill={colours.mapLand} fillOpacity={0.5} />
        <Path d={ISLES_PATH} fill={colours.mapLand} stroke={colours.mapCoast} strokeWidth={1 / scale} />
        <Path d={BORDERS_PATH} fill="none" stroke={colours.mapCoast} strokeWidth={1 / scale} />
        <Path
          d={ring}
          fill={colours.brand}
          fillOpacity={TRAVEL_CIRCLE.fillOpacity}
          stroke={colours.brand}
          strokeOpacity={TRAVEL_CIRCLE.strokeOpacity}
          strokeWidth={TRAVEL_CIRCLE.strokeWeight / scale}
        />
      </G>
      {labels.map(({ town, place, hasDot, box, align }) => {
        const { x, y } = toScreen(place, sheet, sheet);
        const across = { start: box.left, middle: 0, end: box.right }[align];
        return (
          <G key={`${town.name} ${town.x}`} transform={`translate(${x} ${y})`}>
            <TownLabel town={town} hasDot={hasDot} align={align} x={across} y={box.bottom - 4} />
          </G>
        );
      })}
    </Svg>
  );
});

/** Drawn from its own origin, so that a zoom moves it without setting the text again. */
const TownLabel = memo(function TownLabel({
  town,
  hasDot,
  align,
  x,
  y,
}: Pick<Label, 'town' | 'hasDot' | 'align'> & XY) {
  const colours = useColours();
  const ink = town.isCity ? colours.ink : colours.inkSoft;
  const text = {
    x,
    y,
    textAnchor: align,
    fontFamily: FONT,
    fontSize: fontSizeOf(town),
    fontWeight: town.isCity ? '600' : '400',
    children: town.name,
  };
  return (
    <>
      {hasDot && <Circle r={town.isCity ? 3 : 2} fill={ink} />}
      <Text
        {...text}
        fill="none"
        stroke={colours.mapLand}
        strokeOpacity={0.7}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Text {...text} fill={ink} />
    </>
  );
});
