import {
  Canvas,
  DashPathEffect,
  Fill,
  Group,
  Path,
  Picture,
  Skia,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

import { toScreenPoint, type Camera, type Size } from '../../lib/map/camera';
import type { RouteLine } from '../../lib/map/mapNetwork';
import type { MapScene } from '../../lib/map/mapScene';
import { getScale } from '../../lib/map/projection';
import type { Polyline } from '../../lib/map/routeGeometry';
import { useTheme, type Theme } from '../../lib/theme/useTheme';
import { getMapLineColor } from './mapLineColor';

// Widths are in screen points.
const SHORE_WIDTH = 18;
const COAST_WIDTH = 1;
const NETWORK_LINE_WIDTH = 3;
const HIGHLIGHTED_LINE_WIDTH = 5.5;
const CASING_WIDTH = 1.25;
const WALK_DOT_WIDTH = 4.5;
const WALK_DOT_SPACING = 8.5;
const DIMMED_OPACITY = 0.35;

interface ColoredPath {
  path: SkPath;
  color: string;
}

function buildPath(polylines: readonly Polyline[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const polyline of polylines) builder.addPoly(polyline, false);
  return builder.detach();
}

function buildLinePaths(lines: readonly RouteLine[], theme: Theme): ColoredPath[] {
  return lines.map(({ route, polylines }) => ({
    path: buildPath(polylines),
    color: getMapLineColor(route.color, theme),
  }));
}

/** Converts a width on screen to map units, so that a stroke keeps its width at every zoom. */
function useMapWidth(screenWidth: number, scale: DerivedValue<number>): DerivedValue<number> {
  return useDerivedValue(() => screenWidth / scale.get());
}

interface StrokesProps {
  paths: readonly ColoredPath[];
  width: number;
  scale: DerivedValue<number>;
  /** Drawn under all of the paths, a little wider. */
  casingColor?: string;
}

function Strokes({ paths, width, scale, casingColor }: StrokesProps) {
  const strokeWidth = useMapWidth(width, scale);
  const casingWidth = useMapWidth(width + 2 * CASING_WIDTH, scale);
  return (
    <Group style="stroke" strokeCap="round" strokeJoin="round">
      {casingColor !== undefined && (
        <Group color={casingColor} strokeWidth={casingWidth}>
          {paths.map(({ path }, index) => (
            <Path key={index} path={path} />
          ))}
        </Group>
      )}
      <Group strokeWidth={strokeWidth}>
        {paths.map(({ path, color }, index) => (
          <Path key={index} path={path} color={color} />
        ))}
      </Group>
    </Group>
  );
}

function WalkLines({ path, color, scale }: ColoredPath & { scale: DerivedValue<number> }) {
  const strokeWidth = useMapWidth(WALK_DOT_WIDTH, scale);
  // A dash of no length is a dot, because of its round caps.
  const intervals = useDerivedValue(() => [0, WALK_DOT_SPACING / scale.get()]);
  return (
    <Path path={path} color={color} style="stroke" strokeCap="round" strokeWidth={strokeWidth}>
      <DashPathEffect intervals={intervals} />
    </Path>
  );
}

interface MapCanvasProps {
  scene: MapScene;
  camera: DerivedValue<Camera>;
  viewSize: Size;
  /** In map units. */
  tilePicture: SharedValue<SkPicture>;
  /** In screen points. */
  markerPicture: DerivedValue<SkPicture>;
}

/** From the bottom up: the flat island, which shows where a tile is missing; tiles; lines; markers. */
export const MapCanvas = memo(function MapCanvas({
  scene,
  camera,
  viewSize,
  tilePicture,
  markerPicture,
}: MapCanvasProps) {
  const theme = useTheme();
  const { colors } = theme;
  const scale = useDerivedValue(() => getScale(camera.get().zoom));
  const transform = useDerivedValue(() => {
    const origin = toScreenPoint({ x: 0, y: 0 }, camera.get(), viewSize);
    return [{ translateX: origin.x }, { translateY: origin.y }, { scale: getScale(camera.get().zoom) }];
  });
  const paths = useMemo(
    () => ({
      outline: Skia.Path.Polygon(scene.outline, true),
      network: buildLinePaths(scene.networkLines, theme),
      highlighted: buildLinePaths(scene.highlightedLines, theme),
      walks: buildPath(scene.walks),
    }),
    [scene, theme],
  );
  const hasHighlight = paths.highlighted.length > 0;

  return (
    <Canvas style={styles.canvas}>
      <Fill color={colors.mapSea} />
      <Group transform={transform}>
        <Strokes
          paths={[{ path: paths.outline, color: colors.mapShore }]}
          width={SHORE_WIDTH}
          scale={scale}
        />
        <Path path={paths.outline} color={colors.mapLand} />
        <Strokes
          paths={[{ path: paths.outline, color: colors.mapCoast }]}
          width={COAST_WIDTH}
          scale={scale}
        />
        <Picture picture={tilePicture} />
        <Group opacity={hasHighlight ? DIMMED_OPACITY : 1}>
          <Strokes
            paths={paths.network}
            width={NETWORK_LINE_WIDTH}
            scale={scale}
            casingColor={hasHighlight ? undefined : colors.surface}
          />
        </Group>
        <Strokes
          paths={paths.highlighted}
          width={HIGHLIGHTED_LINE_WIDTH}
          scale={scale}
          casingColor={colors.surface}
        />
        <WalkLines path={paths.walks} color={colors.onSurface} scale={scale} />
      </Group>
      <Picture picture={markerPicture} />
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
