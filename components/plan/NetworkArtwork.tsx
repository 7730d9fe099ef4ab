import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { memo } from 'react';

import { findIsland } from '../../lib/islands';
import { useTheme } from '../../lib/theme';
import type { Timetable } from '../../lib/timetable/timetable';
import { createOutlineProjection, createPolylinePath } from '../ui/outlineProjection';

const HALO_WIDTH = 22;
const MAX_TOWN_COUNT = 6;
/** Above this number of routes the lines are drawn thinner, so that they stay distinct. */
const MAX_SPARSE_ROUTE_COUNT = 8;

interface NetworkArtworkProps {
  timetable: Timetable;
  width: number;
  height: number;
}

/** The island's outline with its bus lines and towns. */
export const NetworkArtwork = memo(function NetworkArtwork({
  timetable,
  width,
  height,
}: NetworkArtworkProps) {
  const { colors } = useTheme();
  const { outline, bounds } = findIsland(timetable.island.id)!;
  const project = createOutlineProjection(bounds, { width, height, padding: HALO_WIDTH / 2 });
  const outlinePath = `${createPolylinePath(outline, project)}Z`;
  const routesPath = timetable.routes
    .map(({ shape }) =>
      createPolylinePath(
        shape.map(([lat, lon]) => ({ lat, lon })),
        project,
      ),
    )
    .join('');
  const towns = timetable.places.filter((place) => place.kind === 'town').slice(0, MAX_TOWN_COUNT);
  const isSparse = timetable.routes.length <= MAX_SPARSE_ROUTE_COUNT;
  return (
    <Canvas style={{ width, height }}>
      <Path
        path={outlinePath}
        color={colors.heroSurface}
        opacity={0.45}
        style="stroke"
        strokeWidth={HALO_WIDTH}
        strokeJoin="round"
      />
      <Path path={outlinePath} color={colors.heroIsland} />
      <Path
        path={routesPath}
        color={colors.heroAccent}
        style="stroke"
        strokeWidth={isSparse ? 2 : 1.2}
        strokeJoin="round"
        strokeCap="round"
      />
      {towns.map((town) => (
        <Group key={town.id}>
          <Circle c={project(town)} r={isSparse ? 5 : 3.8} color={colors.heroAccent} />
          <Circle c={project(town)} r={isSparse ? 3.2 : 2.4} color={colors.onHero} />
        </Group>
      ))}
    </Canvas>
  );
});
