import { expect, type Scene, type SceneContext } from '../harness';

async function openPicker({ app, page }: SceneContext, fieldLabel: string): Promise<void> {
  await app.open();
  await page.getByRole('button', { name: fieldLabel }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

export const scenes: Scene[] = [
  {
    name: 'picker-date',
    arrange: (context) => openPicker(context, context.t('common.dateField', { date: '' })),
  },
  {
    name: 'picker-time',
    arrange: (context) => openPicker(context, context.t('common.timeField', { time: '' })),
  },
];
