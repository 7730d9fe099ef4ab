import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from '../../lib/map/camera';

const SNAPSHOT_INTERVAL_MILLISECONDS = 150;

/** Returns the camera as React state: throttled while it moves, and exact once it rests. */
export function useCameraSnapshot(camera: DerivedValue<Camera>, initialCamera: Camera): Camera {
  const [snapshot, setSnapshot] = useState(initialCamera);
  const latestCameraRef = useRef(initialCamera);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const reportCamera = useCallback((latestCamera: Camera) => {
    latestCameraRef.current = latestCamera;
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      setSnapshot(latestCameraRef.current);
    }, SNAPSHOT_INTERVAL_MILLISECONDS);
  }, []);

  useAnimatedReaction(
    () => camera.get(),
    (latestCamera) => scheduleOnRN(reportCamera, latestCamera),
  );

  useEffect(
    () => () => {
      clearTimeout(timerRef.current);
      timerRef.current = undefined;
    },
    [],
  );
  return snapshot;
}
