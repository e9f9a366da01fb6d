import type { GestureResponderEvent, GestureResponderHandlers, View } from 'react-native';
import { panBy, type XY } from '../camera';
import type { Motion } from './use-motion';

/** How far a finger may slip and still have tapped. Gloves slip. */
export const TAP_SLOP = 10;

const DOUBLE_TAP = { ms: 350, slop: 40 };
const FLING = { ms: 600, staleAfterMs: 80 };

interface Grip extends XY {
  fingers: number;
  spread: number;
  time: number;
}

interface Options {
  motion: Motion;
  view(): View | null;
  onTap(): void;
  onHold(isHeld: boolean): void;
}

const apart = (a: XY, b: XY) => Math.hypot(a.x - b.x, a.y - b.y);

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    fingers: nativeEvent.touches.length,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    time: nativeEvent.timestamp,
  };
}

/** Drag, fling, pinch, tap and double tap. A touch on a marker is the marker's until it moves. */
export function createGestures({ motion, view, onTap, onHold }: Options): GestureResponderHandlers {
  let corner = { x: 0, y: 0 };
  let start: Grip = { x: 0, y: 0, fingers: 0, spread: 0, time: 0 };
  let last = start;
  let lastTap: Grip | null = null;
  let speed = { x: 0, y: 0 };
  let isTap = false;

  const onMap = ({ x, y }: XY) => ({ x: x - corner.x, y: y - corner.y });
  const hasMoved = (grip: Grip) => grip.fingers > 1 || apart(grip, start) > TAP_SLOP;

  function tap() {
    if (lastTap && start.time - lastTap.time < DOUBLE_TAP.ms && apart(start, lastTap) < DOUBLE_TAP.slop) {
      lastTap = null;
      motion.glideTo(motion.zoomed(1, onMap(start)));
    } else {
      lastTap = start;
      onTap();
    }
  }

  return {
    onStartShouldSetResponderCapture(event) {
      view()?.measure((_x, _y, _width, _height, x, y) => {
        corner = { x, y };
      });
      start = last = gripOf(event);
      return start.fingers > 1;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: (event) => hasMoved(gripOf(event)),
    onResponderGrant(event) {
      isTap = !hasMoved(gripOf(event));
      speed = { x: 0, y: 0 };
      onHold(true);
      // On Android, true stops a scroll view around the map from taking the touch.
      return true;
    },
    onResponderMove(event) {
      const grip = gripOf(event);
      if (isTap && !hasMoved(grip)) return;
      isTap = false;
      // Not on touching down, or a second tap on a cluster would halt the zoom that splits it.
      motion.stop();
      if (grip.fingers === last.fingers) {
        const levels = grip.spread && last.spread ? Math.log2(grip.spread / last.spread) : 0;
        motion.jumpTo(motion.zoomed(levels, onMap(last), onMap(grip)));
        // Half the new speed and half the old, since single readings jitter.
        const weight = grip.fingers > 1 ? 0 : 0.5 / Math.max(8, grip.time - last.time);
        speed = { x: speed.x / 2 + (grip.x - last.x) * weight, y: speed.y / 2 + (grip.y - last.y) * weight };
      }
      last = grip;
    },
    onResponderRelease({ nativeEvent }) {
      onHold(false);
      if (isTap) return tap();
      if (nativeEvent.timestamp - last.time > FLING.staleAfterMs) return;
      // A cubic ease sets off at three times its average speed.
      const reach = -FLING.ms / 3;
      motion.glideTo(panBy(motion.goal(), speed.x * reach, speed.y * reach), FLING.ms);
    },
    onResponderTerminate: () => onHold(false),
    onResponderTerminationRequest: () => false,
  };
}
