import { Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { Image, PixelRatio } from 'react-native';

import type { BundledIsland } from '../../lib/islands';
import { useTheme, type ColorToken } from '../../lib/theme';
import { createOutlineProjection, createPolylinePath } from './outlineProjection';

type IslandShape = Pick<BundledIsland, 'outline' | 'bounds'>;

interface IslandSilhouetteProps {
  island: IslandShape;
  width: number;
  height: number;
  color?: ColorToken;
}

/** Returns a PNG data URI. `width` and `height` are in pixels. */
function renderSilhouette(
  { outline, bounds }: IslandShape,
  width: number,
  height: number,
  color: string,
): string {
  const project = createOutlineProjection(bounds, { width, height, padding: 2 });
  const surface = Skia.Surface.Make(width, height)!;
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  surface
    .getCanvas()
    .drawPath(Skia.Path.MakeFromSVGString(`${createPolylinePath(outline, project)}Z`)!, paint);
  const image = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  surface.dispose();
  return uri;
}

/** Drawn once into an image, because lists show many and each live canvas holds a GPU surface. */
export function IslandSilhouette({
  island: { outline, bounds },
  width,
  height,
  color = 'islandFill',
}: IslandSilhouetteProps) {
  const fillColor = useTheme().colors[color];
  const uri = useMemo(() => {
    const toPixels = (points: number) => PixelRatio.getPixelSizeForLayoutSize(points);
    return renderSilhouette({ outline, bounds }, toPixels(width), toPixels(height), fillColor);
  }, [outline, bounds, width, height, fillColor]);
  return <Image aria-hidden source={{ uri }} fadeDuration={0} style={{ width, height }} />;
}
