import type { SavedTrip } from '../../lib/saved-items/savedItemSchemas';
import { createStopRef, createPlaceRef } from '../../tests/builders/datasetBuilder';
import {
  buildPicoTrip,
  buildSavedPlace,
  createSavedItemRecords,
} from '../../tests/builders/savedItemBuilder';
import type { LaunchOptions } from '../../tests/harness/storedState';
import { expect, type AppDriver, type Scene, type SceneContext } from '../harness';
import { dragSavedItem } from '../savedSteps';

const TRIP_LABEL = 'Whale museum day';

/** Returns `trip` as an earlier dataset version had it, with every time `minutes` earlier. */
function shiftSnapshot(trip: SavedTrip, minutes: number): SavedTrip {
  const text = JSON.stringify({ ...trip, datasetVersion: 'previous' });
  return JSON.parse(text, (key, value) => (key === 'minutes' ? value - minutes : value));
}

async function openSavedList({ app, page }: SceneContext, extraRecords = {}): Promise<void> {
  const pico = app.getPublishedDataset('pico');
  const ferryOptions = {
    label: 'Ferry home',
    date: '2027-01-18',
    time: '07:00',
    origin: createPlaceRef('sao-mateus'),
    destination: createPlaceRef('madalena'),
  };
  const items = [
    buildPicoTrip(pico, { date: '2027-01-13' }),
    shiftSnapshot(
      buildPicoTrip(pico, {
        label: 'To São Roque',
        date: '2027-01-16',
        destination: createPlaceRef('sao-roque-do-pico'),
      }),
      5,
    ),
    shiftSnapshot(buildPicoTrip(pico, ferryOptions), 60),
    buildPicoTrip(pico, { label: 'Madalena to Lajes do Pico', date: '2027-01-08' }),
    buildSavedPlace(pico, 'Our guesthouse', createStopRef('sao-mateus')),
    { ...buildSavedPlace(pico, 'Natural pools', createStopRef('madalena')), name: 'Piscinas' },
  ];
  await app.open({ url: '/saved', records: { ...createSavedItemRecords(items), ...extraRecords } });
  await expect(page.getByText('10:00').first()).toBeVisible();
}

async function openRenameSheet(context: SceneContext, text: string): Promise<void> {
  const { page, t } = context;
  await openSavedList(context);
  await page.getByRole('button', { name: t('saved.edit', { label: TRIP_LABEL }) }).click();
  await page.getByRole('textbox').fill(text);
}

function createTripScene(
  name: string,
  getOptions: (app: AppDriver) => LaunchOptions & { trip: SavedTrip },
): Scene {
  return {
    name: `saved-trip-${name}`,
    async arrange({ app, page, t }) {
      const { trip, ...options } = getOptions(app);
      await app.open({
        url: `/saved-trip?savedTripId=${trip.id}`,
        records: createSavedItemRecords([trip]),
        ...options,
      });
      await expect(page.getByText(t('common.confirmNote'))).toBeVisible();
    },
  };
}

const buildDefaultTrip = (app: AppDriver) => buildPicoTrip(app.getPublishedDataset('pico'));

export const scenes: Scene[] = [
  {
    name: 'saved-empty',
    async arrange({ app, page, t }) {
      await app.open({ url: '/saved' });
      await expect(page.getByText(t('saved.empty.title'))).toBeVisible();
    },
  },
  { name: 'saved-list', height: 1000, arrange: (context) => openSavedList(context) },
  { name: 'saved-unreadable', arrange: (context) => openSavedList(context, { 'savedTrip/damaged': '{' }) },
  {
    name: 'saved-swipe',
    async arrange(context) {
      await openSavedList(context);
      await dragSavedItem(context.page, TRIP_LABEL, 140);
    },
  },
  {
    name: 'saved-undo',
    async arrange(context) {
      const { page, t } = context;
      await openRenameSheet(context, TRIP_LABEL);
      await page.getByRole('button', { name: t('saved.delete'), exact: true }).click();
      await expect(page.getByRole('button', { name: t('saved.undo') })).toBeVisible();
    },
  },
  { name: 'saved-rename', arrange: (context) => openRenameSheet(context, 'Whale watching') },
  {
    name: 'saved-rename-too-long',
    arrange: (context) => openRenameSheet(context, 'Whale watching '.repeat(5)),
  },
  {
    name: 'saved-rename-discard',
    async arrange(context) {
      await openRenameSheet(context, 'Whale watching');
      await context.page.getByRole('button', { name: context.t('common.close'), exact: true }).click();
    },
  },
  {
    name: 'saved-today-card',
    height: 1000,
    async arrange({ app, page, t }) {
      await app.open({ records: createSavedItemRecords([buildDefaultTrip(app)]) });
      await expect(page.getByText(t('saved.today.heading'))).toBeVisible();
    },
  },
  createTripScene('unchanged', (app) => ({ trip: buildDefaultTrip(app) })),
  createTripScene('changed', (app) => ({ trip: shiftSnapshot(buildDefaultTrip(app), 5) })),
  createTripScene('outdated', (app) => ({ trip: shiftSnapshot(buildDefaultTrip(app), 90) })),
  createTripScene('past', (app) => ({ trip: buildDefaultTrip(app), now: '2027-01-14T09:30:00-01:00' })),
  createTripScene('not-downloaded', (app) => ({ trip: buildDefaultTrip(app), islands: ['faial'] })),
  createTripScene('outside-validity', (app) => {
    const pico = app.getPublishedDataset('pico');
    const trip = buildPicoTrip(pico, { date: '2027-01-31', time: '08:00' });
    return { trip, islands: [{ ...pico, island: { ...pico.island, validTo: '2027-01-30' } }] };
  }),
];
