import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import PinMap from './pin-map';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-router', () => ({}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        animateCamera: ({ center, zoom }) =>
          props.onRegionChangeComplete({ ...center, longitudeDelta: (360 * 390) / 256 / 2 ** zoom }),
      }));
      return <View {...props} testID="google-map" />;
    },
    Marker: (props) => <View {...props} accessible />,
    Circle: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const ABERYSTWYTH = { lat: 52.41, lng: -4.08 };
const NEXT_DOOR = { lat: 52.41, lng: -4.07 };
const NEWTOWN = { lat: 52.52, lng: -3.31 };
const PINS = [
  { ...ABERYSTWYTH, count: 3 },
  { ...NEXT_DOOR, count: 2 },
  { ...NEWTOWN, count: 4 },
];

const wait = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.getByRole('button', { name });
const queryButton = (name) => screen.queryByRole('button', { name });

async function press(name) {
  fireEvent.press(button(name));
  await wait();
}

async function open(keys = {}) {
  Constants.expoConfig = { extra: { hasGoogleMapsKey: keys } };
  const props = {
    pins: PINS,
    centre: ABERYSTWYTH,
    radiusMiles: 50,
    selected: null,
    describe: (count) => `${count} jobs`,
    onSelect: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<PinMap {...props} />);
  fireEvent(screen.getByTestId('pin-map'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 120, width: 390, height: 600 } },
  });
  await wait(0);
  async function change(changes) {
    screen.rerender(<PinMap {...props} {...changes} />);
    await wait();
  }
  return { ...props, change };
}

/** Plays a gesture on the outline map. Each step is where the fingers are. */
async function touch(...steps) {
  const map = () => screen.getByLabelText('Outline map').props;
  const event = (fingers) => {
    const touches = fingers.map(([pageX, pageY]) => ({ pageX, pageY }));
    return { nativeEvent: { touches, timestamp: performance.now() } };
  };
  act(() => {
    map().onStartShouldSetResponderCapture(event(steps[0]));
    map().onResponderGrant(event(steps[0]));
  });
  for (const step of steps.slice(1)) act(() => map().onResponderMove(event(step)));
  await wait(100);
  act(() => map().onResponderRelease(event([])));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('without a key', () => {
  test('opens on the travel circle, with a scale and credits, and never gives up', async () => {
    const { onUnavailable } = await open();
    expect(button('5 jobs, zoom in')).toBeTruthy();
    expect(button('4 jobs')).toBeTruthy();
    expect(screen.getByLabelText('You are here')).toBeTruthy();
    expect(screen.getByText('20 miles')).toBeTruthy();
    expect(screen.getByText(/Natural Earth.*GeoNames/)).toBeTruthy();
    await wait(60_000);
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('a cluster splits into its pins, and a pin gives its exact place', async () => {
    const { onSelect, change } = await open();
    await press('5 jobs, zoom in');
    expect(onSelect).not.toHaveBeenCalled();
    await press('3 jobs');
    await press('2 jobs');
    expect(onSelect.mock.calls).toEqual([[ABERYSTWYTH], [NEXT_DOOR]]);

    await change({ selected: NEXT_DOOR });
    expect(button('2 jobs')).toBeExpanded();
    expect(button('3 jobs')).toBeCollapsed();
  });

  test('keeps its view through new pins and an equal centre, and refits for a new circle', async () => {
    const { change } = await open();
    await press('Zoom in');
    await press('Zoom in');
    await change({ centre: { ...ABERYSTWYTH }, pins: [...PINS] });
    expect(queryButton('4 jobs')).toBeNull();
    await press('Recentre the map');
    expect(button('4 jobs')).toBeTruthy();

    await change({ radiusMiles: 5 });
    expect(queryButton('4 jobs')).toBeNull();
    await change({ radiusMiles: 5, centre: NEWTOWN });
    expect(button('4 jobs')).toBeTruthy();
    expect(queryButton('5 jobs, zoom in')).toBeNull();
  });

  test('a tap on the ground clears the selection, and a drag moves the map instead', async () => {
    const { onSelect } = await open();
    await touch([[20, 300]], [[250, 300]]);
    expect(queryButton('4 jobs')).toBeNull();
    expect(onSelect).not.toHaveBeenCalled();
    await touch([[20, 300]], [[24, 303]]);
    expect(onSelect.mock.calls).toEqual([[null]]);
  });

  test('a double tap and a pinch zoom in on where they are', async () => {
    await open();
    await touch([[195, 300]]);
    await touch([[195, 300]]);
    await wait();
    expect(screen.getByText('10 miles')).toBeTruthy();

    const pinch = (reach) => [195 - reach, 195 + reach].map((x) => [x, 300]);
    await touch(pinch(5), pinch(50), pinch(190));
    expect(button('3 jobs')).toBeTruthy();
    expect(button('Zoom in')).toBeDisabled();
  });
});

describe('with a key', () => {
  const google = () => screen.getByTestId('google-map');

  test("the other platform's key doesn't mount Google Maps", async () => {
    await open({ ios: true, android: true, [Platform.OS]: false });
    expect(screen.queryByTestId('google-map')).toBeNull();
    expect(screen.getByLabelText('Outline map')).toBeTruthy();
  });

  test('Google Maps shows the same markers, and clusters them afresh when it moves', async () => {
    const { onSelect, onUnavailable } = await open({ [Platform.OS]: true });
    expect(google().props.provider).toBe('google');
    fireEvent(google(), 'mapLoaded');
    await press('5 jobs, zoom in');
    await press('2 jobs');
    // Android tells the map about a marker's press too.
    fireEvent.press(google(), { nativeEvent: { action: 'marker-press' } });
    expect(onSelect.mock.calls).toEqual([[NEXT_DOOR]]);
    await wait(60_000);
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('a map that never draws is reported once', async () => {
    const { onUnavailable } = await open({ [Platform.OS]: true });
    await wait(5000);
    expect(onUnavailable).not.toHaveBeenCalled();
    await wait(60_000);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
