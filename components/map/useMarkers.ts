import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Skia, useFont, type SkFont } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import type { Camera, Size } from '../../lib/map/camera';
import type { MapScene } from '../../lib/map/mapScene';
import { layoutMarkers, type MarkerLayoutOptions } from '../../lib/map/markerLayout';
import { useTheme } from '../../lib/theme';
import { createMarkerStyler, drawMarkers, type LabelFonts } from './markerDrawing';

const REGULAR_FONT_SIZE = 11.5;
const PROMINENT_FONT_SIZE = 14;
const LINE_HEIGHT_FACTOR = 1.15;
/** Larger labels would leave room for almost none. The list of stops scales fully. */
const MAX_FONT_SCALE = 1.4;

/** Null until the font file has loaded. */
function useLabelFonts(): LabelFonts | null {
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const regular = useFont(Inter_600SemiBold, REGULAR_FONT_SIZE * fontScale);
  const prominent = useFont(Inter_600SemiBold, PROMINENT_FONT_SIZE * fontScale);
  return useMemo(() => {
    if (!regular || !prominent) return null;
    // Hinted advances are whole points, which spaces small letters unevenly on a dense screen.
    for (const font of [regular, prominent]) font.setLinearMetrics(true);
    return { regular, prominent };
  }, [regular, prominent]);
}

function measureText(text: string, font: SkFont): Size {
  const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyphWidth) => sum + glyphWidth, 0);
  return { width, height: font.getSize() * LINE_HEIGHT_FACTOR };
}

/**
 * Chooses markers and labels for the throttled `options.camera`, and draws them for each frame's `liveCamera`
 * on the UI thread.
 */
export function useMarkers(
  scene: MapScene,
  liveCamera: DerivedValue<Camera>,
  options: Omit<MarkerLayoutOptions, 'measureLabel'>,
) {
  const theme = useTheme();
  const fonts = useLabelFonts();
  const { camera, viewSize, selectedStopId, labelArea, controlBoxes } = options;

  const placedMarkers = useMemo(() => {
    const measureLabel = (text: string, isProminent: boolean) =>
      fonts ? measureText(text, isProminent ? fonts.prominent : fonts.regular) : { width: 0, height: 0 };
    return layoutMarkers(scene, { camera, viewSize, selectedStopId, labelArea, controlBoxes, measureLabel });
  }, [camera, controlBoxes, fonts, labelArea, scene, selectedStopId, viewSize]);

  const styleMarkers = useMemo(
    () => createMarkerStyler(theme, scene.highlightedLines.length > 0),
    [scene, theme],
  );
  const drawings = useMemo(() => styleMarkers(placedMarkers, fonts), [fonts, placedMarkers, styleMarkers]);
  // Reanimated searches a worklet's captured objects for shared values, on the UI thread. Captured directly,
  // `drawings` would have every method of every paint read again after each layout.
  const sharedDrawings = useSharedValue(drawings);
  useEffect(() => {
    sharedDrawings.set(drawings);
  }, [drawings, sharedDrawings]);
  const recorder = useMemo(() => Skia.PictureRecorder(), []);
  const markerPicture = useDerivedValue(() => {
    drawMarkers(recorder.beginRecording(), sharedDrawings.get(), liveCamera.get(), viewSize);
    return recorder.finishRecordingAsPicture();
  });

  return { placedMarkers, markerPicture };
}
