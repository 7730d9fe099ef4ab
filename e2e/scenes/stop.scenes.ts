import type { LaunchOptions } from '../../tests/harness/storedState';
import { expect, type Scene, type SceneContext } from '../harness';

const STOP_URL = '/stop?islandId=pico&stopId=sao-mateus';

async function openStop({ app, page, t }: SceneContext, options: LaunchOptions = {}): Promise<void> {
  await app.open({ url: STOP_URL, ...options });
  await expect(page.getByRole('button', { name: t('stop.planFrom'), exact: true })).toBeVisible();
}

export const scenes: Scene[] = [
  { name: 'stop-today', arrange: (context) => openStop(context) },
  {
    name: 'stop-saved',
    async arrange(context) {
      await openStop(context, { url: `${STOP_URL}&date=2027-01-16` });
      await context.page
        .getByRole('button', { name: context.t('saved.savePlace', { name: 'São Mateus' }) })
        .click();
      await expect(
        context.page.getByRole('button', { name: context.t('saved.unsavePlace', { name: 'São Mateus' }) }),
      ).toBeVisible();
    },
  },
  { name: 'stop-holiday', arrange: (context) => openStop(context, { url: `${STOP_URL}&date=2027-05-17` }) },
  {
    name: 'stop-night',
    height: 1600,
    arrange: (context) =>
      openStop(context, {
        islands: ['sao-miguel'],
        url: '/stop?islandId=sao-miguel&stopId=ponta-delgada-avenida',
        now: '2027-01-15T22:45:00-01:00',
      }),
  },
  {
    name: 'stop-no-more-buses',
    arrange: (context) => openStop(context, { now: '2027-01-12T21:00:00-01:00' }),
  },
  { name: 'stop-expired', arrange: (context) => openStop(context, { url: `${STOP_URL}&date=2028-01-11` }) },
];
