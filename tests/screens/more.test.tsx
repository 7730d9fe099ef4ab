import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createStopRef } from '../builders/datasetBuilder';
import { buildSavedPlace, createSavedItemRecords } from '../builders/savedItemBuilder';
import { advanceTimers, getPublishedDataset, renderApp } from '../harness';
import { pressButton } from '../harness/planningSteps';

const PICO = getPublishedDataset('pico');
const INSTALLED_ROW_NAME = new RegExp(`^Pico,.*Version ${PICO.island.datasetVersion}`);
const MANIFEST_PATH = '/datasets/manifest.json';

describe('Check for updates', () => {
  it('acceptance 11: shows an error toast for a corrupt file and keeps the previous version', async () => {
    const app = await renderApp({ url: '/more', scenario: { name: 'corrupt' } });

    await pressButton('Check for updates');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not update Pico\..*damaged/);
    expect(screen.getByRole('button', { name: INSTALLED_ROW_NAME })).toBeOnTheScreen();
    await app.restart('/more');
    expect(screen.getByRole('button', { name: INSTALLED_ROW_NAME })).toBeOnTheScreen();
  });

  it('installs a new version, and then reports that nothing is newer', async () => {
    await renderApp({ url: '/more', scenario: { name: 'update' } });
    await pressButton('Check for updates');
    expect(await screen.findByRole('alert')).toHaveTextContent('Updated: Pico');
    expect(screen.queryByRole('button', { name: INSTALLED_ROW_NAME })).toBeNull();

    await pressButton('Check for updates');
    expect(screen.getByRole('alert')).toHaveTextContent('No newer timetable is available');
  });

  it('shows the progress of a stalled file, and gives up after 20 seconds', async () => {
    await renderApp({ url: '/more', scenario: { name: 'stalled' } });
    await pressButton('Check for updates');
    await advanceTimers(19_000);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Checking…' })).toBeBusy();

    await advanceTimers(1000);

    expect(screen.getByRole('alert')).toHaveTextContent(/connection is too slow/);
    expect(screen.getByRole('button', { name: INSTALLED_ROW_NAME })).toBeOnTheScreen();
  });

  it('says that the phone is offline, without a request', async () => {
    const app = await renderApp({ url: '/more', isOnline: false });
    await pressButton('Check for updates');
    expect(screen.getByRole('alert')).toHaveTextContent(/^You are offline/);
    expect(app.server.requestedPaths).toEqual([]);
  });

  it('names the start of a postponed version', async () => {
    const app = await renderApp({ url: '/more' });
    app.server.publishDataset({ ...PICO, island: { ...PICO.island, validFrom: '2027-02-01' } });
    await pressButton('Check for updates');
    expect(screen.getByRole('button', { name: INSTALLED_ROW_NAME })).toHaveTextContent(
      /starts on 1 February 2027/,
    );
  });
});

describe('the automatic update check', () => {
  it('waits for a connection, and runs once a day', async () => {
    const app = await renderApp({ isOnline: false, settings: { lastUpdateCheck: null } });
    expect(app.server.requestedPaths).toEqual([]);

    await app.setOnline(true);
    await advanceTimers(50);
    await app.restart();
    expect(app.server.requestedPaths).toEqual([MANIFEST_PATH]);

    await app.resumeAt('2027-01-13T08:00:00-01:00');
    expect(app.server.requestedPaths).toEqual([MANIFEST_PATH, MANIFEST_PATH]);
  });
});

describe('More', () => {
  it('shows a dataset’s source and the date that it was checked', async () => {
    const provenance = { ...PICO.provenance, source: 'Printed sheet', checkedOn: '2026-12-01' };
    await renderApp({ url: '/more', islands: [{ ...PICO, provenance }] });
    await pressButton(/^Pico,/);
    expect(screen.getByText('Printed sheet')).toBeOnTheScreen();
    expect(screen.getByText('1 December 2026')).toBeOnTheScreen();
  });

  it('removes a download only after confirmation, and keeps saved items', async () => {
    const place = buildSavedPlace(PICO, 'Our guesthouse', createStopRef('madalena'));
    const app = await renderApp({ url: '/more', records: createSavedItemRecords([place]) });
    await pressButton(INSTALLED_ROW_NAME);
    await pressButton('Remove download');
    expect(app.fileStorage.files.size).toBe(1);

    await pressButton('Remove');

    expect(app.fileStorage.files.size).toBe(0);
    expect(screen.getByRole('button', { name: /^Download Pico,/ })).toBeOnTheScreen();
    await app.restart('/saved');
    expect(
      screen.getByRole('button', { name: /^Our guesthouse,.*Timetable not downloaded/ }),
    ).toBeOnTheScreen();
  });

  it('reports a missing file and downloads it again', async () => {
    const app = await renderApp();
    app.fileStorage.files.clear();
    await app.restart('/more');
    await pressButton(/^Download Pico,.*damaged/);
    expect(await screen.findByRole('button', { name: INSTALLED_ROW_NAME })).toBeOnTheScreen();
  });

  it('switches the language, and keeps it after a restart', async () => {
    const app = await renderApp({ url: '/more' });
    await pressButton('Language, Same as phone');
    fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
    await advanceTimers(50);
    expect(screen.getByText('Datenstand')).toBeOnTheScreen();

    await app.restart('/more');
    await pressButton('Sprache, Deutsch');
    fireEvent.press(screen.getByRole('radio', { name: 'Wie das Handy' }));
    await advanceTimers(50);
    expect(screen.getByText('Data status')).toBeOnTheScreen();
  });

  it('reports a setting that could not be stored', async () => {
    await renderApp({ url: '/more' });
    await pressButton('Language, Same as phone');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    fireEvent.press(screen.getByRole('radio', { name: 'English' }));
    await advanceTimers(50);
    expect(screen.getByRole('alert')).toHaveTextContent(/settings could not be stored/);
  });

  it('opens About with its notes, the operator and the data credit', async () => {
    await renderApp({ url: '/more', isOnline: false });
    await pressButton(/^About Carreira/);
    for (const text of [
      /no affiliation/,
      /no live vehicle tracking/,
      /sells no tickets and books no ferries/,
      /São Jorge and Flores are not covered/,
      /no location permission/,
      PICO.provenance.credit,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByRole('link', { name: /^UTC Pico/ })).toBeOnTheScreen();
  });
});
