import type { DatasetScenario } from '../../dev/controls/datasetScenarios';
import type { LaunchOptions } from '../../tests/harness/storedState';
import { expect, type Scene, type SceneContext } from '../harness';

async function openMore({ app, page, t }: SceneContext, options: LaunchOptions = {}): Promise<void> {
  await app.open({ url: '/more', ...options });
  await expect(page.getByText(t('more.data.heading'))).toBeVisible();
}

async function startUpdateCheck(context: SceneContext, scenario: DatasetScenario, options?: LaunchOptions) {
  await openMore(context, options);
  context.app.setScenario(scenario);
  await context.page.getByRole('button', { name: context.t('more.updates.action') }).click();
}

function createResultScene(name: string, scenario: DatasetScenario, options?: LaunchOptions): Scene {
  return {
    name: `more-update-${name}`,
    async arrange(context) {
      await startUpdateCheck(context, scenario, options);
      await expect(context.page.getByRole('alert')).toBeVisible();
    },
  };
}

async function openDatasetSheet(context: SceneContext): Promise<void> {
  await openMore(context);
  await context.page.getByRole('button', { name: /^Pico,/ }).click();
  await expect(context.page.getByText(context.t('more.details.source'))).toBeVisible();
}

export const scenes: Scene[] = [
  {
    name: 'more-overview',
    height: 1500,
    arrange: (context) => openMore(context, { islands: ['pico', 'faial'] }),
  },
  {
    name: 'more-damaged-and-expired',
    arrange: (context) =>
      openMore(context, { now: '2029-01-12T09:30:00-01:00', records: { 'installedDataset/faial': '{' } }),
  },
  {
    name: 'more-update-progress',
    async arrange(context) {
      await startUpdateCheck(context, { name: 'stalled' });
      await expect(context.page.getByRole('progressbar').first()).toBeVisible();
    },
  },
  createResultScene('installed', { name: 'update' }),
  createResultScene('corrupt', { name: 'corrupt' }),
  createResultScene('offline', { name: 'normal' }, { isOnline: false }),
  { name: 'more-dataset-details', arrange: openDatasetSheet },
  {
    name: 'more-dataset-removal',
    async arrange(context) {
      await openDatasetSheet(context);
      await context.page.getByRole('button', { name: context.t('more.removal.action') }).click();
    },
  },
  {
    name: 'more-language',
    async arrange(context) {
      await openMore(context);
      await context.page.getByText(context.t('more.language.title'), { exact: true }).click();
      await expect(context.page.getByRole('radiogroup')).toBeVisible();
    },
  },
  {
    name: 'more-about',
    height: 1800,
    async arrange({ app, page, t }) {
      await app.open({ url: '/about', islands: ['pico', 'faial'] });
      await expect(page.getByText(t('more.about.credits'))).toBeVisible();
    },
  },
];
