import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { dragged, pinched, WHOLE } from './zoom';

const DOUBLE_TAP_ZOOM = 2.5;
/** Less than a scroll view needs, so that dragging a zoomed photo doesn't turn to the next. */
const DRAG_DISTANCE = 2;

/** Pinch, drag and double tap, since Android's scroll view can't zoom. */
export function Zoomable({ children }: { children: ReactNode }) {
  const [box, setBox] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setZoom] = useState(WHOLE);
  const isZoomed = scale > 1;

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        setZoom((zoom) => pinched(zoom, scaleChange, { x: focalX, y: focalY }, box)),
      );
    const drag = Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .minDistance(DRAG_DISTANCE)
      .onChange(({ changeX, changeY }) => setZoom((zoom) => dragged(zoom, { x: changeX, y: changeY }, box)));
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart((tap) => setZoom(isZoomed ? WHOLE : pinched(WHOLE, DOUBLE_TAP_ZOOM, tap, box)));
    return Gesture.Simultaneous(pinch, drag, doubleTap);
  }, [box, isZoomed]);

  return (
    // A modal is a window of its own, so it needs its own root.
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
          <View style={{ flex: 1, transform: [{ translateX: x }, { translateY: y }, { scale }] }}>
            {children}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
