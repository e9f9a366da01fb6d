import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Zoomable } from './zoomable.android';

test('on Android a photo zooms about the fingers, is dragged no further than its edge, and a double tap resets it', () => {
  render(
    <Zoomable>
      <Text>Oak</Text>
    </Zoomable>,
  );
  const layout = { width: 400, height: 800 };
  fireEvent(screen.UNSAFE_getByType(GestureHandlerRootView), 'layout', { nativeEvent: { layout } });
  const gestures = () => screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  const [pinch, drag, doubleTap] = [0, 1, 2].map((index) => () => gestures()[index]);
  const drawn = () =>
    Object.assign({}, ...screen.root.find(({ props }) => props.style?.transform).props.style.transform);
  expect(drag().config.enabled).toBe(false);

  act(() => pinch().handlers.onChange({ scaleChange: 2, focalX: 100, focalY: 400 }));
  expect(drawn()).toEqual({ scale: 2, translateX: 100, translateY: 0 });
  expect(drag().config.enabled).toBe(true);
  act(() => drag().handlers.onChange({ changeX: 900, changeY: -50 }));
  expect(drawn()).toEqual({ scale: 2, translateX: 200, translateY: -50 });
  act(() => pinch().handlers.onChange({ scaleChange: 10, focalX: 200, focalY: 400 }));
  expect(drawn().scale).toBe(4);
  act(() => doubleTap().handlers.onStart({ x: 10, y: 10 }));
  expect(drawn()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
});
