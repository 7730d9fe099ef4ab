import { Stack } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAppStores } from '../../lib/app-state/appStores';
import { fitCamera, getBoxCentre } from '../../lib/map/camera';
import { findGroupStop, getContentDate, type MapContent } from '../../lib/map/mapContent';
import { buildMapScene } from '../../lib/map/mapScene';
import { findStopIdAt } from '../../lib/map/markerLayout';
import { projectCoordinates } from '../../lib/map/projection';
import { useTheme } from '../../lib/theme';
import type { Timetable } from '../../lib/timetable/timetable';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { OverviewSheet, StopSheet } from './MapSheetContent';
import { useCameraSnapshot } from './useCameraSnapshot';
import { useMapCamera } from './useMapCamera';
import { useMapLayout } from './useMapLayout';
import { useMarkers } from './useMarkers';
import { useTilePicture } from './useTilePicture';

/** Used until the sheet has been measured. */
const ESTIMATED_SHEET_HEIGHT = 190;
/** From iOS 26 a swipe anywhere goes back by default, which would take over a pan to the right. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function FullMap({ timetable, content }: { timetable: Timetable; content: MapContent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { offlineMapStore } = useAppStores();
  const { island } = timetable;
  const scene = useMemo(() => buildMapScene(timetable, content), [content, timetable]);
  const subjectStop = content.subject === 'stop' ? content.stop : null;
  const [selectedStopId, setSelectedStopId] = useState(subjectStop?.id ?? null);
  const selectedStop = selectedStopId === null ? null : findGroupStop(timetable, selectedStopId);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);

  const { viewSize, labelArea, fitArea, controlBoxes } = useMapLayout(sheetHeight);
  const fittedCamera = useMemo(
    () => fitCamera(scene.focusBox, fitArea, viewSize),
    [fitArea, scene, viewSize],
  );
  const { camera, createGesture, zoomBy, reveal, recentre, refit } = useMapCamera({
    initialCamera: fittedCamera,
    contentBox: scene.contentBox,
    viewSize,
  });
  const cameraSnapshot = useCameraSnapshot(camera, fittedCamera);
  const tilePicture = useTilePicture(island.id, cameraSnapshot, viewSize);
  const { placedMarkers, markerPicture } = useMarkers(scene, camera, {
    camera: cameraSnapshot,
    viewSize,
    selectedStopId: selectedStop?.id ?? null,
    labelArea,
    controlBoxes,
  });

  // The sheet's height changes with its content, and must not come to cover what the user is looking at.
  useEffect(() => {
    if (!selectedStop || selectedStop === subjectStop) refit(fittedCamera);
    if (selectedStop) reveal(projectCoordinates(selectedStop), fitArea);
  }, [fitArea, fittedCamera, refit, reveal, selectedStop, subjectStop]);

  useEffect(() => {
    void offlineMapStore.refreshStatus(island.id);
  }, [island.id, offlineMapStore]);

  const gesture = useMemo(
    () =>
      createGesture((screenPoint, tapCamera) =>
        setSelectedStopId(findStopIdAt(placedMarkers, screenPoint, tapCamera, viewSize)),
      ),
    [createGesture, placedMarkers, viewSize],
  );
  const sheetProps = { timetable, onSelectStop: setSelectedStopId, onHeightChange: setSheetHeight };

  return (
    <View style={[styles.fill, { backgroundColor: colors.mapSea }]}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('map.canvasLabel', { island: island.name })}
          collapsable={false}
          style={styles.fill}
        >
          <MapCanvas
            scene={scene}
            camera={camera}
            viewSize={viewSize}
            tilePicture={tilePicture}
            markerPicture={markerPicture}
          />
        </View>
      </GestureDetector>
      <MapControls
        onRecentre={() => recentre(fittedCamera)}
        onZoom={(zoomDelta) => zoomBy(getBoxCentre(fitArea), zoomDelta)}
      />
      {selectedStop ? (
        <StopSheet {...sheetProps} stop={selectedStop} date={getContentDate(content)} />
      ) : (
        <OverviewSheet {...sheetProps} content={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
