import {
  createPicture,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';

import { getTileBox } from '../../lib/map/projection';
import type { DecodedTile } from '../../lib/map/tileLoader';

/** In map units, and larger than the archipelago. A picture's default bounds exclude negative coordinates. */
const PICTURE_BOUNDS = { x: -100_000, y: -100_000, width: 200_000, height: 200_000 };

/**
 * Turns a light map into a dark one. It inverts luminance, so that a provider's lettering stays legible, and
 * subtracts blueness, so that the sea stays darker than the land.
 */
const DARK_COLOR_MATRIX = [
  [0.66, -0.43, -0.83, 0, 0.647],
  [0.64, -0.43, -0.81, 0, 0.729],
  [0.23, -0.43, -0.4, 0, 0.722],
  [0, 0, 0, 1, 0],
].flat();

export function decodeTileImage(imageBytes: Uint8Array): SkImage | null {
  const data = Skia.Data.fromBytes(imageBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/**
 * Records `decodedTiles` in map units. The picture holds its own reference to each image, so the loader can
 * dispose an image while the UI thread still draws the picture.
 */
export function recordTilePicture(decodedTiles: readonly DecodedTile<SkImage>[], isDark: boolean): SkPicture {
  const paint = Skia.Paint();
  // Anti-aliased edges would show as seams between tiles.
  paint.setAntiAlias(false);
  if (isDark) paint.setColorFilter(Skia.ColorFilter.MakeMatrix(DARK_COLOR_MATRIX));

  return createPicture((canvas) => {
    for (const { tile, image } of decodedTiles) {
      const { left, top, right, bottom } = getTileBox(tile);
      const sourceRect = Skia.XYWHRect(0, 0, image.width(), image.height());
      const targetRect = Skia.XYWHRect(left, top, right - left, bottom - top);
      canvas.drawImageRectOptions(image, sourceRect, targetRect, FilterMode.Linear, MipmapMode.None, paint);
    }
  }, PICTURE_BOUNDS);
}
