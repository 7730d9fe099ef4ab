import AsyncStorage from '@react-native-async-storage/async-storage';

import { SettingsStore } from '../settingsStore';

const DEFAULT_SETTINGS = { activeIslandId: null, passOwned: false, lastUpdateCheck: null, language: null };

async function loadStore(): Promise<SettingsStore> {
  const store = new SettingsStore();
  await store.load();
  return store;
}

beforeEach(() => AsyncStorage.clear());

describe('SettingsStore', () => {
  it('starts with the defaults', async () => {
    expect((await loadStore()).getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('stores both of two concurrent changes', async () => {
    const store = await loadStore();
    await Promise.all([
      store.updateSettings({ activeIslandId: 'pico' }),
      store.updateSettings({ language: 'de' }),
    ]);
    expect((await loadStore()).getState().settings).toMatchObject({ activeIslandId: 'pico', language: 'de' });
  });

  it('keeps the other fields when one is invalid', async () => {
    await AsyncStorage.setItem(
      'settings',
      JSON.stringify({ formatVersion: 1, passOwned: true, language: 'xx' }),
    );
    expect((await loadStore()).getState().settings).toMatchObject({ passOwned: true, language: null });
  });

  it('counts a failed write, and stores its change with the next one', async () => {
    const store = await loadStore();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

    await store.updateSettings({ passOwned: true });
    expect(store.getState()).toMatchObject({ writeFailureCount: 1, settings: { passOwned: true } });

    await store.updateSettings({ language: 'de' });
    expect((await loadStore()).getState().settings.passOwned).toBe(true);
  });
});
