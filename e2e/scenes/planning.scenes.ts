import { createResultsUrl } from '../../tests/harness/resultsUrl';
import { expect, type Scene, type SceneContext } from '../harness';
import { getItineraryCards, selectSearchResult } from '../planningSteps';

async function openSearch({ app, page, t }: SceneContext, text: string) {
  await app.open({ url: '/search?field=destination' });
  await page.getByRole('textbox', { name: t('plan.search.label') }).fill(text);
}

function createResultsScene(name: string, options, getExpectedText: (t: SceneContext['t']) => string): Scene {
  return {
    name,
    async arrange({ app, page, t }) {
      await app.open({ islands: [options.islandId ?? 'pico'], url: createResultsUrl(options) });
      await expect(page.getByText(getExpectedText(t)).first()).toBeVisible();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'islands-first-launch',
    async arrange({ app, page }) {
      await app.open({ islands: [] });
      await expect(page.getByText('UTC Pico')).toBeVisible();
    },
  },
  {
    name: 'islands-downloading',
    height: 1100,
    async arrange({ app, page }) {
      app.setScenario({ name: 'stalled' });
      await app.open({ url: '/islands' });
      await page.getByRole('button', { name: /^Faial/ }).click();
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'islands-offline',
    async arrange({ app, page, t }) {
      await app.open({ islands: [], isOnline: false });
      await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    },
  },
  {
    name: 'island-not-downloaded',
    async arrange({ app, page, t }) {
      await app.open({ url: createResultsUrl({ islandId: 'faial', from: 'horta', to: 'capelo' }) });
      await expect(page.getByText(t('islands.missing.message'))).toBeVisible();
    },
  },
  {
    name: 'plan',
    async arrange({ app, page, t }) {
      await app.open();
      await page.getByRole('button', { name: t('plan.originPlaceholder') }).click();
      await selectSearchResult(page, 'Madalena');
      await page.getByRole('button', { name: t('plan.destinationPlaceholder') }).click();
      await selectSearchResult(page, 'Lajes do Pico');
      await expect(page.getByText(t('plan.worksOffline'))).toBeVisible();
    },
  },
  {
    name: 'plan-sample',
    height: 1300,
    async arrange({ app, page, t }) {
      await app.open({ islands: ['sao-miguel'] });
      await expect(page.getByText(t('common.sampleNotice'))).toBeVisible();
    },
  },
  {
    name: 'plan-expired',
    async arrange({ app, page, t }) {
      await app.open({ islands: ['faial'], now: '2027-06-14T09:30:00Z' });
      await expect(page.getByText(t('plan.worksOffline'))).toBeVisible();
    },
  },
  {
    name: 'search-results',
    async arrange(context) {
      await openSearch(context, 'sao');
      await expect(context.page.getByText(context.t('plan.search.results'), { exact: true })).toBeVisible();
    },
  },
  {
    name: 'search-download-offer',
    async arrange(context) {
      await openSearch(context, 'horta');
      await expect(context.page.getByText(context.t('plan.search.elsewhere'))).toBeVisible();
    },
  },
  {
    name: 'search-not-covered',
    async arrange(context) {
      await openSearch(context, 'velas');
      await expect(context.page.getByText(context.t('plan.search.noMatch'))).toBeVisible();
    },
  },
  createResultsScene('results', {}, (t) => t('results.return.eyebrow')),
  createResultsScene(
    'results-transfers',
    {
      islandId: 'sao-miguel',
      from: 'ponta-delgada',
      to: 'ponta-garca',
      date: '2027-05-14',
      time: '20:00',
      mode: 'arriveBy',
    },
    (t) => t('results.badge.latest'),
  ),
  createResultsScene(
    'results-no-bus',
    { islandId: 'faial', from: 'horta', to: 'capelo', date: '2027-01-17', time: '09:00' },
    (t) => t('results.week.none'),
  ),
  createResultsScene('results-too-late', { time: '19:00' }, (t) => t('results.empty.noneLater')),
  createResultsScene('results-no-stop', { to: 'casa-da-montanha' }, () => 'km'),
  createResultsScene('results-expired', { date: '2027-07-01' }, (t) => t('common.validity.title')),
  createResultsScene('results-same-place', { to: 'madalena' }, (t) => t('results.samePlace.title')),
  {
    name: 'results-day-type',
    async arrange({ app, page, t }) {
      await app.open({ url: createResultsUrl({ time: '19:00' }) });
      await page.getByRole('button', { name: t('results.empty.pickDayType') }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'results-different-islands',
    async arrange({ app, page, t }) {
      const url = createResultsUrl().replace('pico:place:madalena', 'faial:place:horta');
      await app.open({ islands: ['pico', 'faial'], url });
      await expect(page.getByText(t('results.differentIslands.message'))).toBeVisible();
    },
  },
  {
    name: 'itinerary',
    async arrange({ app, page, t }) {
      await app.open({
        url: createResultsUrl({ from: 'sao-mateus', to: 'sao-roque-do-pico', time: '07:00' }),
      });
      await getItineraryCards(page).first().click();
      await expect(page.getByText(t('common.confirmNote'))).toBeAttached();
    },
  },
  {
    name: 'itinerary-tight-transfer',
    height: 1400,
    async arrange({ app, page, t }) {
      const url = createResultsUrl({ islandId: 'sao-miguel', from: 'ponta-delgada', to: 'ponta-garca' });
      await app.open({ islands: ['sao-miguel'], url });
      await getItineraryCards(page).first().click();
      await page.getByRole('button', { expanded: false, disabled: false, name: /^\d/ }).first().click();
      await expect(page.getByText(t('common.confirmNote'))).toBeAttached();
    },
  },
  {
    name: 'itinerary-walks',
    height: 1400,
    async arrange({ app, page, t }) {
      const url = createResultsUrl({
        islandId: 'sao-miguel',
        from: 'sete-cidades',
        to: 'furnas',
        time: '06:00',
      });
      await app.open({ islands: ['sao-miguel'], url });
      await getItineraryCards(page).first().click();
      await expect(page.getByText(t('common.confirmNote'))).toBeAttached();
    },
  },
  {
    name: 'driver-card',
    async arrange({ app, page, t }) {
      await app.open({ url: createResultsUrl() });
      await getItineraryCards(page).first().click();
      await page.getByRole('button', { name: t('itinerary.driver.title') }).click();
      await expect(page.getByText(t('itinerary.driver.previousStops'))).toBeAttached();
    },
  },
  {
    name: 'day-trips',
    async arrange({ app, page, t }) {
      await app.open({ url: '/day-trips?from=pico:place:madalena&date=2027-01-12' });
      await expect(page.getByText(t('dayTrips.kind.town'))).toBeAttached();
    },
  },
  {
    name: 'day-trips-empty',
    async arrange({ app, page, t }) {
      await app.open({ islands: ['faial'], url: '/day-trips?from=faial:place:horta&date=2027-01-17' });
      await expect(page.getByText(t('dayTrips.empty.title'))).toBeAttached();
    },
  },
  {
    name: 'day-trip',
    height: 1100,
    async arrange({ app, page, t }) {
      await app.open({ url: '/day-trips?from=pico:place:madalena&date=2027-01-12' });
      await page.getByRole('button', { name: /^Lajes do Pico/ }).click();
      await expect(page.getByText(t('dayTrips.outwardSection'), { exact: true })).toBeVisible();
    },
  },
  {
    name: 'not-found',
    async arrange({ app, page, t }) {
      await app.open({ url: '/results?from=nowhere' });
      await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
    },
  },
];
