import { createResultsUrl } from '../../tests/harness/resultsUrl';
import { expect, type Scene, type SceneContext } from '../harness';

type ResultsOptions = NonNullable<Parameters<typeof createResultsUrl>[0]> & { now?: string };

function createResultsScene(
  name: string,
  { now, ...query }: ResultsOptions,
  getExpectedText: (t: SceneContext['t']) => string,
): Scene {
  return {
    name,
    async arrange({ app, page, t }) {
      await app.open({ islands: [query.islandId ?? 'pico'], url: createResultsUrl(query), now });
      await expect(page.getByText(getExpectedText(t)).first()).toBeVisible();
    },
  };
}

export const scenes: Scene[] = [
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
  createResultsScene('results-walk-only', { to: 'gare-maritima-da-madalena' }, (t) => t('common.walkOnly')),
  createResultsScene('results-past-date', { date: '2027-01-08' }, (t) => t('common.pastDate')),
  createResultsScene(
    'results-return-departed',
    { date: '2027-01-16', time: '15:00', now: '2027-01-16T15:00:00-01:00' },
    (t) => t('results.return.noneLeft', { origin: 'Madalena' }),
  ),
  createResultsScene('results-holiday', { date: '2027-05-14' }, () => 'Dia dos Açores'),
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
];
