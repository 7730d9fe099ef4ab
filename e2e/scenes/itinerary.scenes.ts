import { createResultsUrl } from '../../tests/harness/resultsUrl';
import { expect, type Scene, type SceneContext } from '../harness';
import { getItineraryCards } from '../planningSteps';

async function openFirstItinerary(
  { app, page, t }: SceneContext,
  query: Parameters<typeof createResultsUrl>[0] = {},
): Promise<void> {
  await app.open({ islands: [query.islandId ?? 'pico'], url: createResultsUrl(query) });
  await getItineraryCards(page).first().click();
  await expect(page.getByText(t('common.confirmNote'))).toBeAttached();
}

export const scenes: Scene[] = [
  {
    name: 'itinerary',
    arrange: (context) =>
      openFirstItinerary(context, { from: 'sao-mateus', to: 'sao-roque-do-pico', time: '07:00' }),
  },
  {
    name: 'itinerary-expanded-stops',
    height: 1400,
    async arrange(context) {
      await openFirstItinerary(context, { islandId: 'sao-miguel', from: 'ponta-delgada', to: 'ponta-garca' });
      await context.page
        .getByRole('button', { expanded: false, disabled: false, name: /^\d/ })
        .first()
        .click();
    },
  },
  {
    name: 'itinerary-tight-transfer',
    height: 1100,
    async arrange(context) {
      await openFirstItinerary(context, {
        islandId: 'sao-miguel',
        from: 'ponta-delgada',
        to: 'ribeira-quente',
      });
      await expect(context.page.getByText(context.t('itinerary.transfer.tightWarning'))).toBeVisible();
    },
  },
  {
    name: 'itinerary-walks',
    height: 1400,
    arrange: (context) =>
      openFirstItinerary(context, {
        islandId: 'sao-miguel',
        from: 'sete-cidades',
        to: 'furnas',
        time: '06:00',
      }),
  },
  {
    name: 'itinerary-distant-stop',
    async arrange(context) {
      await openFirstItinerary(context, { to: 'aeroporto-do-pico' });
      await expect(context.page.getByText('970 m')).toBeVisible();
    },
  },
  {
    name: 'itinerary-withdrawn',
    async arrange({ app, page, t }) {
      await app.open({ url: `${createResultsUrl().replace('results', 'itinerary')}&itineraryId=unknown` });
      await expect(page.getByText(t('itinerary.withdrawn.title'))).toBeVisible();
    },
  },
  {
    name: 'driver-card',
    async arrange(context) {
      const { page, t } = context;
      await openFirstItinerary(context);
      await page.getByRole('button', { name: t('itinerary.driver.title') }).click();
      await expect(page.getByText(t('itinerary.driver.previousStops'))).toBeAttached();
    },
  },
];
