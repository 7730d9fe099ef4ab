import { buildLargeGridDataset, buildTwoPeriodDataset } from '../../tests/builders/gridDatasetBuilder';
import type { LaunchOptions } from '../../tests/harness/storedState';
import { expect, type Scene, type SceneContext } from '../harness';

const PICO_ROUTE_URL = '/routes/detail?islandId=pico&routeId=2';
const BUILT_ROUTE_URL = '/routes/detail?islandId=pico&routeId=1';

async function openRoutes({ app, page, t }: SceneContext, options: LaunchOptions = {}): Promise<void> {
  await app.open({ url: '/routes', ...options });
  await expect(page.getByLabel(t('routes.filterLabel'))).toBeVisible();
}

async function openRoute({ app, page, t }: SceneContext, options: LaunchOptions = {}): Promise<void> {
  await app.open({ url: PICO_ROUTE_URL, ...options });
  await expect(page.getByRole('button', { name: t('routes.routeMap') })).toBeVisible();
}

async function filterRoutes(context: SceneContext, text: string): Promise<void> {
  await openRoutes(context, { islands: ['sao-miguel'] });
  await context.page.getByLabel(context.t('routes.filterLabel')).fill(text);
}

export const scenes: Scene[] = [
  { name: 'routes-list', arrange: (context) => openRoutes(context, { islands: ['faial'] }) },
  { name: 'routes-sample', arrange: (context) => openRoutes(context, { islands: ['sao-miguel'] }) },
  { name: 'routes-filter', height: 1300, arrange: (context) => filterRoutes(context, 'lagoa') },
  {
    name: 'routes-no-match',
    async arrange(context) {
      await filterRoutes(context, 'Lisboa');
      await expect(context.page.getByText(context.t('routes.noMatch.title'))).toBeVisible();
    },
  },
  { name: 'route-grid', arrange: (context) => openRoute(context) },
  {
    name: 'route-grid-footnotes',
    async arrange(context) {
      await openRoute(context);
      await context.page.getByText(context.t('routes.holidayNote')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'route-note-sheet',
    async arrange(context) {
      await openRoute(context);
      await context.page
        .getByRole('button', { name: context.t('routes.grid.note', { marker: 'A' }) })
        .first()
        .click();
      await expect(context.page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'route-running-trip',
    async arrange(context) {
      await openRoute(context, { now: '2027-01-12T10:20:00-01:00' });
      await expect(
        context.page.getByRole('group', { name: context.t('routes.grid.runningTrip') }),
      ).toBeVisible();
    },
  },
  { name: 'route-holiday', arrange: (context) => openRoute(context, { now: '2027-05-17T08:00:00Z' }) },
  {
    name: 'route-night-loop',
    height: 1600,
    arrange: (context) =>
      openRoute(context, { islands: ['sao-miguel'], url: '/routes/detail?islandId=sao-miguel&routeId=n03' }),
  },
  {
    name: 'route-large',
    arrange: (context) => openRoute(context, { islands: [buildLargeGridDataset()], url: BUILT_ROUTE_URL }),
  },
  {
    name: 'route-next-period',
    arrange: (context) => openRoute(context, { islands: [buildTwoPeriodDataset()], url: BUILT_ROUTE_URL }),
  },
  {
    name: 'route-no-service',
    async arrange(context) {
      await openRoute(context, { islands: ['faial'], url: '/routes/detail?islandId=faial&routeId=2' });
      await context.page.getByRole('tab', { name: context.t('common.dayType.sunday') }).click();
      await expect(context.page.getByText(context.t('routes.noService'))).toBeVisible();
    },
  },
  { name: 'route-expired', arrange: (context) => openRoute(context, { now: '2028-01-11T09:30:00-01:00' }) },
];
