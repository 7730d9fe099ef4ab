import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  bringIntoView,
  constrainCamera,
  interpolateCamera,
  panCamera,
  zoomAboutPoint,
  type Camera,
  type Size,
} from '../../lib/map/camera';
import type { Box, Point } from '../../lib/map/projection';

const TRANSITION_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DELAY_MILLISECONDS = 250;
const MILLISECONDS_PER_SECOND = 1000;

/** `to` is null while the camera is at `from`. */
interface Transition {
  from: Camera;
  to: Camera | null;
}

function resolveCamera({ from, to }: Transition, progress: number, contentBox: Box, viewSize: Size): Camera {
  'worklet';
  return constrainCamera(to ? interpolateCamera(from, to, progress) : from, contentBox, viewSize);
}

interface MapCameraOptions {
  initialCamera: Camera;
  /** A part of this box always stays in view. */
  contentBox: Box;
  viewSize: Size;
}

/**
 * Holds the camera on the UI thread, where gestures and animations move it without a React render.
 * Reanimated skips transitions and momentum under Reduce Motion.
 */
export function useMapCamera({ initialCamera, contentBox, viewSize }: MapCameraOptions) {
  const transition = useSharedValue<Transition>({ from: initialCamera, to: null });
  const progress = useSharedValue(0);
  const isFitted = useSharedValue(true);
  // Reanimated updates a derived value before its dependents, so lines and markers move in the same frame.
  const camera = useDerivedValue(() => resolveCamera(transition.get(), progress.get(), contentBox, viewSize));

  return useMemo(() => {
    // `camera` changes once a frame, but a pan and a pinch can both report within one.
    const getCamera = () => {
      'worklet';
      return resolveCamera(transition.get(), progress.get(), contentBox, viewSize);
    };

    const setCamera = (nextCamera: Camera) => {
      'worklet';
      cancelAnimation(progress);
      transition.set({ from: nextCamera, to: null });
    };

    const animateCamera = (targetCamera: Camera, isFittedTarget: boolean) => {
      'worklet';
      isFitted.set(isFittedTarget);
      transition.set({ from: getCamera(), to: targetCamera });
      progress.set(0);
      progress.set(withTiming(1, TRANSITION_TIMING));
    };

    const animateZoom = (screenPoint: Point, zoomDelta: number) => {
      'worklet';
      animateCamera(zoomAboutPoint(getCamera(), screenPoint, zoomDelta, viewSize), false);
    };

    // `progress` counts milliseconds of travel at the release velocity, so the transition is extrapolated.
    const startMomentum = (velocity: Point) => {
      'worklet';
      const step = { x: velocity.x / MILLISECONDS_PER_SECOND, y: velocity.y / MILLISECONDS_PER_SECOND };
      transition.set({ from: getCamera(), to: panCamera(getCamera(), step) });
      progress.set(0);
      progress.set(withDecay({ velocity: MILLISECONDS_PER_SECOND }));
    };

    const refitCamera = (fittedCamera: Camera) => {
      'worklet';
      if (isFitted.get()) animateCamera(fittedCamera, true);
    };

    const revealPoint = (mapPoint: Point, screenBox: Box) => {
      'worklet';
      const targetCamera = bringIntoView(getCamera(), mapPoint, screenBox, viewSize);
      if (targetCamera) animateCamera(targetCamera, false);
    };

    /** `onTap` runs on the JavaScript thread, with the camera as it was at the tap. */
    function createGesture(onTap: (screenPoint: Point, tapCamera: Camera) => void) {
      const pan = Gesture.Pan()
        .averageTouches(true)
        .onBegin(() => setCamera(getCamera()))
        .onStart(() => isFitted.set(false))
        .onChange(({ changeX, changeY }) => setCamera(panCamera(getCamera(), { x: changeX, y: changeY })))
        .onEnd(({ velocityX, velocityY }) => startMomentum({ x: velocityX, y: velocityY }));
      const pinch = Gesture.Pinch()
        .onStart(() => isFitted.set(false))
        .onChange(({ focalX, focalY, scaleChange }) =>
          setCamera(zoomAboutPoint(getCamera(), { x: focalX, y: focalY }, Math.log2(scaleChange), viewSize)),
        );
      const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDelay(MAX_DOUBLE_TAP_DELAY_MILLISECONDS)
        .onStart(({ x, y }) => animateZoom({ x, y }, 1));
      const tap = Gesture.Tap()
        .withTestId('map-tap')
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y }, getCamera()));
      return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
    }

    return {
      camera,
      createGesture,
      zoomBy: (screenPoint: Point, zoomDelta: number) => scheduleOnUI(animateZoom, screenPoint, zoomDelta),
      reveal: (mapPoint: Point, screenBox: Box) => scheduleOnUI(revealPoint, mapPoint, screenBox),
      recentre: (fittedCamera: Camera) => scheduleOnUI(animateCamera, fittedCamera, true),
      /** Follows a change of layout, unless the camera has left the fitted position. */
      refit: (fittedCamera: Camera) => scheduleOnUI(refitCamera, fittedCamera),
    };
  }, [camera, contentBox, isFitted, progress, transition, viewSize]);
}
