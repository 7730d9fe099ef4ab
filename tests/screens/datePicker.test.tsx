import { fireEvent, screen } from 'expo-router/testing-library';

import { getPublishedDataset, isDateSelectable, pickDate, pickTime, renderApp } from '../harness';

describe("the Plan screen's pickers", () => {
  it('blocks the dates after the validity window', async () => {
    const dataset = getPublishedDataset('pico');
    dataset.island.validTo = '2027-01-30';
    await renderApp({ islands: [dataset] });

    fireEvent.press(screen.getByRole('button', { name: 'Date: Tuesday 12 January' }));

    expect(isDateSelectable('2027-01-30')).toBe(true);
    expect(isDateSelectable('2027-01-31')).toBe(false);
  });

  it('shows the confirmed date', async () => {
    await renderApp();

    fireEvent.press(screen.getByRole('button', { name: /^Date:/ }));
    await pickDate('2027-01-30');

    expect(screen.getByRole('button', { name: 'Date: Saturday 30 January' })).toBeOnTheScreen();
  });

  it('shows the confirmed time', async () => {
    await renderApp();

    fireEvent.press(screen.getByRole('button', { name: 'Time: 09:30' }));
    await pickTime('17:45');

    expect(screen.getByRole('button', { name: 'Time: 17:45' })).toBeOnTheScreen();
  });
});
