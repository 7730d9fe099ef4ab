import { getItineraryMapUrl } from '../../tests/harness/mapLinks';
import type { LaunchOptions } from '../../tests/harness/storedState';
import { expect, type Scene, type SceneContext } from '../harness';
import { DOWNLOAD_TIMEOUT, runUntilTilesLoad, serveSolidTiles } from '../mapHelpers';

const PICO_MAP_URL = '/map?subject=island&islandId=pico';
const WITH_PASS = { passOwned: true };

async function openFullMap({ app, page, t }: SceneContext, options: LaunchOptions): Promise<void> {
  await runUntilTilesLoad(page, async () => {
    await app.open({ settings: WITH_PASS, ...options });
    await expect(page.getByRole('button', { name: t('map.zoomIn') })).toBeVisible();
  });
}

async function openLockedMap({ app, page, t }: SceneContext, url: string): Promise<void> {
  await app.open({ url });
  await expect(page.getByRole('heading', { name: t('pass.title') })).toBeVisible();
}

function getPicoItineraryUrl({ app }: SceneContext): string {
  return getItineraryMapUrl(app.getPublishedDataset('pico'), 'madalena', 'lajes-do-pico');
}

export const scenes: Scene[] = [
  {
    name: 'map-island',
    arrange: (context) =>
      openFullMap(context, { islands: ['faial'], url: '/map?subject=island&islandId=faial' }),
  },
  {
    name: 'map-town',
    arrange: (context) =>
      openFullMap(context, {
        islands: ['faial'],
        url: '/map?subject=stop&islandId=faial&stopId=avenida-marina',
      }),
  },
  {
    name: 'map-stop',
    arrange: (context) =>
      openFullMap(context, {
        url: '/map?subject=stop&islandId=pico&stopId=madalena',
      }),
  },
  {
    name: 'map-itinerary',
    arrange: (context) => openFullMap(context, { url: getPicoItineraryUrl(context) }),
  },
  {
    name: 'map-transfer',
    arrange: (context) =>
      openFullMap(context, {
        islands: ['sao-miguel'],
        url: getItineraryMapUrl(context.app.getPublishedDataset('sao-miguel'), 'sete-cidades', 'furnas'),
      }),
  },
  {
    name: 'map-walk',
    arrange: (context) =>
      openFullMap(context, {
        url: getItineraryMapUrl(
          context.app.getPublishedDataset('pico'),
          'gare-maritima-da-madalena',
          'criacao-velha',
        ),
      }),
  },
  {
    name: 'map-route',
    arrange: (context) => openFullMap(context, { url: '/map?subject=route&islandId=pico&routeId=1' }),
  },
  {
    name: 'map-stop-list',
    async arrange(context) {
      await openFullMap(context, { url: getPicoItineraryUrl(context) });
      await runUntilTilesLoad(context.page, () =>
        context.page.getByRole('button', { name: context.t('map.showStops') }).click(),
      );
    },
  },
  {
    name: 'map-no-tiles',
    arrange: (context) => openFullMap(context, { url: PICO_MAP_URL, isOnline: false }),
  },
  {
    name: 'map-saving',
    async arrange(context) {
      const { page, t } = context;
      await openFullMap(context, { url: PICO_MAP_URL });
      await serveSolidTiles(page, { stallAfterCount: 380 });
      await page.getByRole('button', { name: t('map.offline.save') }).click();
      await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^4\d$/, DOWNLOAD_TIMEOUT);
    },
  },
  {
    name: 'map-storage',
    height: 1100,
    async arrange(context) {
      const { app, page, t } = context;
      await serveSolidTiles(page);
      await app.open({ islands: ['graciosa', 'pico'], settings: WITH_PASS, url: '/more' });
      await page
        .getByRole('button', { name: t('map.offline.save') })
        .last()
        .click();
      await expect(page.getByText(t('map.storage.complete', { size: '' }))).toBeVisible(DOWNLOAD_TIMEOUT);
    },
  },
  {
    name: 'map-locked-itinerary',
    arrange: (context) => openLockedMap(context, getPicoItineraryUrl(context)),
  },
  {
    name: 'map-locked-unavailable',
    async arrange(context) {
      context.app.store.outcome = 'unavailable';
      await openLockedMap(context, PICO_MAP_URL);
      await expect(context.page.getByText(context.t('pass.unavailable'))).toBeVisible();
    },
  },
];
