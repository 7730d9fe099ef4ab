import { fireEvent, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '../../components/ui/Touchable';
import { buildDataset, type DatasetOptions } from '../builders/datasetBuilder';
import { pickDate, renderApp, type RenderAppOptions } from '../harness';
import { pressButton } from '../harness/planningSteps';

const TRIPS: DatasetOptions['trips'] = [
  { calls: ['Madalena 08:00', 'Monte 08:10', 'Lajes 09:00'] },
  { calls: ['Madalena 09:32', 'Monte 09:42', 'Lajes 10:30'] },
  { calls: ['Madalena 17:00', 'Monte 17:10', 'Lajes 18:00'] },
  { calls: ['Madalena 11:00', 'Monte 11:10', 'Lajes 12:00'], serviceId: 'sunday' },
];

function renderStop(datasetOptions: Partial<DatasetOptions> = {}, appOptions: RenderAppOptions = {}) {
  const dataset = buildDataset({ trips: TRIPS, ...datasetOptions });
  return renderApp({
    islands: [dataset],
    url: '/stop?islandId=pico&stopId=Monte',
    isOnline: false,
    ...appOptions,
  });
}

function listDepartureLabels(): string[] {
  return screen.queryAllByRole('button', { name: /Route 1 to/ }).map((row) => row.props.accessibilityLabel);
}

describe('Stop detail', () => {
  it('reads each remaining departure as one phrase, with a countdown and the last bus', async () => {
    await renderStop();
    expect(listDepartureLabels()).toEqual([
      'about 9:42, in 12 minutes, Route 1 to Lajes',
      'about 17:10, in 7 hours 40 minutes, Route 1 to Lajes, Last bus',
    ]);
  });

  it('drops a departure once it has left', async () => {
    const app = await renderStop();

    await app.resumeAt('2027-01-12T09:43:00-01:00');

    expect(screen.queryByText('~09:42')).toBeNull();
  });

  it('shows earlier departures on request', async () => {
    await renderStop();

    await pressButton('Show 1 earlier');

    expect(listDepartureLabels()[0]).toBe('about 8:10, Departed, Route 1 to Lajes');
  });

  it('lists a picked date whole, without countdowns', async () => {
    await renderStop();

    await pressButton(/^Date:/);
    await pickDate('2027-01-20');

    expect(listDepartureLabels()).toHaveLength(3);
    expect(listDepartureLabels()[0]).toBe('about 8:10, Route 1 to Lajes');
  });

  it('moves to the next ordinary date of a day type, and names it', async () => {
    await renderStop({
      services: [{ id: 'sunday', exceptions: [{ date: '2027-01-17', added: false, label: 'Festa' }] }],
    });

    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Sunday' }));

    expect(screen.getByRole('heading', { name: 'Sunday 24 January' })).toBeOnTheScreen();
    expect(screen.getByText('~11:10')).toBeOnTheScreen();
  });

  it('says so when the window has no later date of a day type', async () => {
    await renderStop({ island: { validTo: '2027-01-15' } });

    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Sunday' }));

    expect(screen.getByText('This timetable has no later date of that kind')).toBeOnTheScreen();
  });

  it('names a holiday and lists only its trips', async () => {
    const holiday = { date: '2027-01-12', label: 'Festa' };
    await renderStop({
      services: [
        { id: 'weekday', exceptions: [{ ...holiday, added: false }] },
        { id: 'sunday', exceptions: [{ ...holiday, added: true }] },
      ],
    });
    expect(screen.getByText('Public holiday: Festa')).toBeOnTheScreen();
    expect(listDepartureLabels()).toEqual([expect.stringMatching(/^about 11:10/)]);
  });

  it('gives the next departure with its date when none remains', async () => {
    await renderStop({}, { now: '2027-01-15T20:00:00-01:00' });
    expect(screen.getByText('No more buses today')).toBeOnTheScreen();
    expect(
      screen.getByText('The next bus leaves on Sunday 17 January at ~11:10, route 1 to Lajes.'),
    ).toBeOnTheScreen();
  });

  it("lists Friday's night bus early on Saturday", async () => {
    const trips = [{ calls: ['Monte 24:20', 'Lajes 25:00'] }];
    await renderStop({ trips }, { now: '2027-01-16T00:05:00-01:00' });
    expect(listDepartureLabels()).toEqual([
      '0:20, in 15 minutes, Route 1 to Lajes, Friday night service, Last bus',
    ]);
  });

  it('shows the validity message and no times for a date after the window', async () => {
    await renderStop(
      { island: { validTo: '2027-01-30' } },
      { url: '/stop?islandId=pico&stopId=Monte&date=2027-01-31' },
    );
    expect(
      screen.getByText('This timetable is valid until 30 January 2027. Newer times are not yet available'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
  });

  it('marks a sample timetable', async () => {
    await renderStop({ provenance: { isSample: true } });
    expect(screen.getByText('Sample timetable, not for travel')).toBeOnTheScreen();
  });

  it('names Azores time on a phone in another zone', async () => {
    await renderStop({}, { timeZone: 'Europe/Berlin' });
    expect(screen.getByText('Stop on Pico · Azores time')).toBeOnTheScreen();
  });

  it('saves the stop with the star, and undoes a removal', async () => {
    await renderStop();

    await pressButton(/^Save /);
    fireEvent.press(await screen.findByRole('button', { name: /^Remove .* from saved places$/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await screen.findByRole('button', { name: /^Remove .* from saved places$/ })).toBeOnTheScreen();
  });

  it.each([
    ['Plan from here', /^From.*Monte/],
    ['Plan to here', /^To.*Monte/],
  ])('fills the Plan form with "%s"', async (buttonName, fieldName) => {
    await renderStop();

    await pressButton(buttonName);

    expect(await screen.findByRole('button', { name: fieldName })).toBeOnTheScreen();
  });

  it("opens a departure's route, and returns with Back", async () => {
    await renderStop();

    await pressButton(/^about 9:42/);
    expect(await screen.findByRole('heading', { name: 'Line 1' })).toBeOnTheScreen();
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Monte' })).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown stop', async () => {
    await renderStop({}, { url: '/stop?islandId=pico&stopId=unknown' });
    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});
