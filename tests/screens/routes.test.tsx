import { fireEvent, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '../../components/ui/Touchable';
import { buildLargeGridDataset, buildTwoPeriodDataset } from '../builders/gridDatasetBuilder';
import { renderApp } from '../harness';
import { pressButton } from '../harness/planningSteps';

const PICO_ROUTE_URL = '/routes/detail?islandId=pico&routeId=2';
const BUILT_ROUTE_URL = '/routes/detail?islandId=pico&routeId=1';
const ANY_TIME = /\d\d:\d\d/;

function selectTab(name: string): void {
  fireEvent.press(screen.getByRole(TAB_ROLE, { name }));
}

describe('Routes', () => {
  it("lists the active island's routes with their days, and opens one", async () => {
    await renderApp({ url: '/routes' });
    expect(screen.getAllByRole('button', { name: /^Route \d/ })).toHaveLength(2);

    await pressButton(/^Route 2, .*Every day$/);

    expect(await screen.findByText('Towards Ribeirinha')).toBeOnTheScreen();
    expect(screen.getByRole(TAB_ROLE, { name: 'Routes' })).toBeSelected();
  });

  it('filters by a stop that the route name does not mention', async () => {
    await renderApp({ url: '/routes' });

    fireEvent.changeText(screen.getByLabelText('Filter routes'), 'candelaria');

    expect(screen.getByRole('button', { name: /^Route \d/ })).toHaveAccessibleName(
      /^Route 2, .*Stops at Candelária/,
    );
  });

  it('offers all routes again when none matches', async () => {
    await renderApp({ url: '/routes' });
    fireEvent.changeText(screen.getByLabelText('Filter routes'), 'Lisboa');
    expect(screen.getByText('No matching route')).toBeOnTheScreen();

    await pressButton('Show all routes');

    expect(screen.getAllByRole('button', { name: /^Route \d/ })).toHaveLength(2);
  });
});

describe('Route detail', () => {
  it('acceptance 6: the grids differ by day type', async () => {
    await renderApp({ url: PICO_ROUTE_URL });
    expect(screen.getByText('13:35')).toBeOnTheScreen();

    selectTab('Saturday');
    expect(screen.getByText('10:00')).toBeOnTheScreen();
    expect(screen.queryByText('13:35')).toBeNull();

    selectTab('Sunday');
    expect(screen.getByText('09:15')).toBeOnTheScreen();
    expect(screen.queryByText('10:00')).toBeNull();
  });

  it('acceptance 6: a day type without trips says so, and still lists the stops', async () => {
    await renderApp({ islands: ['faial'], url: '/routes/detail?islandId=faial&routeId=2' });

    selectTab('Sunday');

    expect(screen.getByText('No service on this day type')).toBeOnTheScreen();
    expect(screen.queryByText(ANY_TIME)).toBeNull();
    expect(screen.getByRole('button', { name: 'Avenida (Marina)' })).toBeOnTheScreen();
  });

  it('reads the next trip as one element, with its stops and spoken times', async () => {
    await renderApp({ url: PICO_ROUTE_URL });
    expect(
      screen.getByLabelText(
        /^Next bus\. Bus 2 of 8, towards Ribeirinha\. Madalena, 10:00\. Criação Velha, about 10:08\./,
      ),
    ).toBeOnTheScreen();
  });

  it('explains a limited trip below the grid', async () => {
    await renderApp({ url: PICO_ROUTE_URL });
    expect(screen.getByText(/^Mon, Tue, Wed and Fri only; not 8–10 Feb/)).toBeOnTheScreen();
  });

  it('switches direction', async () => {
    await renderApp({ url: PICO_ROUTE_URL });

    await pressButton('Towards Ribeirinha. Switch direction');

    expect(screen.getByText('Towards Madalena')).toBeOnTheScreen();
    expect(screen.getByText('13:10')).toBeOnTheScreen();
  });

  it('has no direction switch on a one-way line', async () => {
    await renderApp({ islands: [buildTwoPeriodDataset()], url: BUILT_ROUTE_URL });
    expect(screen.queryByRole('button', { name: /Switch direction/ })).toBeNull();
  });

  it('opens a stop on the next date of the selected day type', async () => {
    await renderApp({ url: PICO_ROUTE_URL });
    selectTab('Sunday');

    await pressButton('Candelária');

    expect(await screen.findByRole('heading', { name: 'Sunday 17 January' })).toBeOnTheScreen();
  });

  it('opens on the Sunday tab on a holiday, and names the holiday', async () => {
    await renderApp({ url: PICO_ROUTE_URL, now: '2027-05-17T08:00:00Z' });
    expect(screen.getByRole(TAB_ROLE, { name: 'Sunday' })).toBeSelected();
    expect(screen.getByText(/Dia dos Açores/)).toBeOnTheScreen();
  });

  it('shows the next timetable period on request', async () => {
    await renderApp({ islands: [buildTwoPeriodDataset()], url: BUILT_ROUTE_URL });
    expect(screen.queryByText('10:30')).toBeNull();

    await pressButton('Show new times');

    expect(screen.getByText('Timetable for 1 February 2027.')).toBeOnTheScreen();
    expect(screen.getByText('10:30')).toBeOnTheScreen();
    expect(screen.queryByText('10:00')).toBeNull();
  });

  it('hides the times when the app resumes after the validity window', async () => {
    const app = await renderApp({ url: PICO_ROUTE_URL, isOnline: false });

    await app.resumeAt('2027-06-12T09:30:00Z');

    expect(
      screen.getByText('This timetable is valid until 11 June 2027. Newer times are not yet available'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(ANY_TIME)).toBeNull();
  });

  it('gives the start date before the validity window, and shows its times on request', async () => {
    await renderApp({
      islands: [buildTwoPeriodDataset()],
      url: BUILT_ROUTE_URL,
      now: '2026-12-22T09:30:00-01:00',
    });
    expect(screen.getByText('This timetable starts on 1 January 2027')).toBeOnTheScreen();
    expect(screen.queryByText(ANY_TIME)).toBeNull();

    await pressButton('Show times from 1 Jan');

    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  it('marks a sample timetable', async () => {
    const dataset = buildTwoPeriodDataset();
    dataset.provenance.isSample = true;
    await renderApp({ islands: [dataset], url: BUILT_ROUTE_URL });
    expect(screen.getByText('Sample timetable, not for travel')).toBeOnTheScreen();
  });

  it('mounts a small part of an 80 by 60 grid, starting at the next trip', async () => {
    await renderApp({ islands: [buildLargeGridDataset()], url: BUILT_ROUTE_URL });
    expect(screen.getByLabelText(/^Next bus\. Bus 15 of 60,.*Stop 80, 10:49$/)).toBeOnTheScreen();
    expect(screen.getAllByText(ANY_TIME).length).toBeLessThan(400);
  });

  it('shows the not-found screen for an unknown route', async () => {
    await renderApp({ url: '/routes/detail?islandId=pico&routeId=99' });
    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});
