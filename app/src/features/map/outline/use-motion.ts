import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { aim, type Camera, clamp, confine, fromScreen, MIN_ZOOM, type Size, type XY } from '../camera';

interface Options {
  camera: Camera;
  size: Size;
  maxZoom: number;
  onMove(camera: Camera): void;
}

export type Motion = ReturnType<typeof createMotion>;

/** Moves the outline map's camera. It keeps its own copy, since touches arrive faster than renders. */
export function useMotion(options: Options): Motion {
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });
  const [motion] = useState(() => createMotion(() => latest.current));
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(motion.setReduced);
    return motion.stop;
  }, [motion]);
  return motion;
}

function createMotion(options: () => Options) {
  let now = options().camera;
  let goal = now;
  let frame = 0;
  let isReduced = false;

  function show(camera: Camera) {
    now = camera;
    options().onMove(camera);
  }

  function stop() {
    cancelAnimationFrame(frame);
    goal = now;
  }

  function jumpTo(camera: Camera) {
    stop();
    goal = confine(camera, options().maxZoom);
    show(goal);
  }

  function glideTo(camera: Camera, duration = 350) {
    if (isReduced) return jumpTo(camera);
    stop();
    goal = confine(camera, options().maxZoom);
    const from = now;
    const start = performance.now();
    frame = requestAnimationFrame(function step() {
      const time = (performance.now() - start) / duration;
      if (time >= 1) return show(goal);
      show(between(from, goal, 1 - (1 - time) ** 3));
      frame = requestAnimationFrame(step);
    });
  }

  /** The camera after a zoom that takes whatever is at one position on screen to another. */
  function zoomed(levels: number, from: XY, to = from): Camera {
    const { size, maxZoom } = options();
    return aim(fromScreen(from, now, size), to, clamp(goal.zoom + levels, MIN_ZOOM, maxZoom), size);
  }

  return {
    stop,
    jumpTo,
    glideTo,
    zoomed,
    /** Where the camera will come to rest, so that quick presses add up. */
    goal: () => goal,
    setReduced(value: boolean) {
      isReduced = value;
    },
  };
}

/** Pans in step with the change of scale, so the spot being zoomed to stays put instead of swinging. */
function between(from: Camera, to: Camera, progress: number): Camera {
  const levels = to.zoom - from.zoom;
  const pan = Math.abs(levels) < 0.001 ? progress : (1 - 2 ** (-levels * progress)) / (1 - 2 ** -levels);
  return {
    x: from.x + (to.x - from.x) * pan,
    y: from.y + (to.y - from.y) * pan,
    zoom: from.zoom + levels * progress,
  };
}
