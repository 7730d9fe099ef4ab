import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useDependencies } from '../../lib/dependencies/appDependencies';
import type { Camera, Size } from '../../lib/map/camera';
import { createTileCache } from '../../lib/map/tileCache';
import { createTileFetcher } from '../../lib/map/tileFetcher';
import { TileLoader } from '../../lib/map/tileLoader';
import { listVisibleTiles } from '../../lib/map/tileRanges';
import { useIsOnline } from '../../lib/network/connectivity';
import { useTheme } from '../../lib/theme';
import { decodeTileImage, recordTilePicture } from './tilePicture';

/** Loads the tiles that `camera` shows. An arriving tile updates the picture without a React render. */
export function useTilePicture(islandId: string, camera: Camera, viewSize: Size): SharedValue<SkPicture> {
  const dependencies = useDependencies();
  const { tileSource } = dependencies;
  const { isDark } = useTheme();
  const isOnline = useIsOnline();
  const [emptyPicture] = useState(() => recordTilePicture([], false));
  const picture = useSharedValue(emptyPicture);
  const cache = useMemo(() => createTileCache(dependencies, islandId), [dependencies, islandId]);
  const fetchTile = useMemo(() => tileSource && createTileFetcher(tileSource), [tileSource]);
  const loaderRef = useRef<TileLoader<SkImage>>(null);

  useEffect(() => {
    const loader = new TileLoader({
      cache,
      decodeImage: decodeTileImage,
      onChange: (decodedTiles) => picture.set(recordTilePicture(decodedTiles, isDark)),
    });
    loaderRef.current = loader;
    return () => loader.dispose();
  }, [cache, isDark, picture]);

  // Lists the dependencies of the effect above too, so that a new loader gets the current view.
  useEffect(() => {
    loaderRef.current?.showTiles(listVisibleTiles(camera, viewSize), isOnline ? fetchTile : null);
  }, [cache, camera, fetchTile, isDark, isOnline, viewSize]);

  return picture;
}
