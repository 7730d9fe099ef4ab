import { expect, type Scene, type SceneContext } from '../harness';
import { selectSearchResult } from '../planningSteps';

async function fillPlanForm({ app, page, t }: SceneContext) {
  await app.open();
  await page.getByRole('button', { name: t('plan.originPlaceholder') }).click();
  await selectSearchResult(page, 'Madalena');
  await page.getByRole('button', { name: t('plan.destinationPlaceholder') }).click();
  await selectSearchResult(page, 'Lajes do Pico');
  await expect(page.getByText(t('plan.worksOffline'))).toBeVisible();
}

async function openSearch({ app, page, t }: SceneContext, text: string) {
  await app.open({ url: '/search?field=destination' });
  await page.getByRole('textbox', { name: t('plan.search.label') }).fill(text);
}

export const scenes: Scene[] = [
  {
    name: 'plan',
    arrange: fillPlanForm,
  },
  {
    name: 'plan-recent-searches',
    height: 1100,
    async arrange(context) {
      const { page, t } = context;
      await fillPlanForm(context);
      await page.getByRole('button', { name: t('plan.submit'), exact: true }).click();
      await page.getByRole('button', { name: t('common.back'), exact: true }).click();
      await expect(page.getByRole('button', { name: t('plan.clearRecentLabel') })).toBeVisible();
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
      await expect(page.getByRole('button', { name: t('dayTrips.allReturns') })).toBeVisible();
    },
  },
  {
    name: 'not-found',
    async arrange({ app, page, t }) {
      await app.open({ url: '/results?from=nowhere' });
      await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
    },
  },
  {
    name: 'recovery',
    async arrange({ app, page, t }) {
      await app.open();
      // A clock that gives no instant makes the screen throw while it renders.
      await app.resumeAt('invalid');
      await expect(page.getByText(t('common.recovery.title'))).toBeVisible();
    },
  },
];
