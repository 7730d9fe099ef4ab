import { Canvas, Path } from '@shopify/react-native-skia';
import { View } from 'react-native';

import { useTheme, type ColorToken } from '../../lib/theme';
import type { Coordinates } from '../../lib/timetable/geometry';
import { createOutlineProjection, createPolylinePath } from './outlineProjection';

interface IslandSilhouetteProps {
  outline: readonly Coordinates[];
  width: number;
  height: number;
  color?: ColorToken;
}

export function IslandSilhouette({ outline, width, height, color = 'islandFill' }: IslandSilhouetteProps) {
  const { colors } = useTheme();
  const project = createOutlineProjection(outline, { width, height, padding: 1 });
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Canvas style={{ width, height }}>
        <Path path={`${createPolylinePath(outline, project)}Z`} color={colors[color]} />
      </Canvas>
    </View>
  );
}
