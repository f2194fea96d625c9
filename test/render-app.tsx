import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Dataset } from '@/domain/dataset';
import { AppProviders } from '@/shell/app-providers';

import { createDataset, type DatasetOptions } from './create-dataset';
import type { UserDataSeed } from './create-user-data';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeStorage, type FakeStorage } from './fake-storage';

const KOLIN_SETTINGS = { countryCode: 'CZ', districtId: 'CZ0204', onboarded: true } as const;

export const PRESOV_SETTINGS = { countryCode: 'SK', districtId: 'SK0417', uiLanguage: 'sk' } as const;

export type RenderAppOptions = DatasetOptions &
  UserDataSeed & {
    initialUrl?: string;
    device?: FakeDevice;
    /** Replaces the user data options. An empty storage gives a fresh install. */
    storage?: FakeStorage;
    /** Replaces the dataset options. */
    dataset?: Dataset;
  };

export type RenderedApp = {
  user: ReturnType<typeof userEvent.setup>;
  device: FakeDevice;
  storage: FakeStorage;
  /** Unmounts the app, and launches it again on the same storage. */
  restartApp: (changes?: RenderAppOptions) => Promise<RenderedApp>;
};

/** Renders the real router and store. By default, the user has chosen Czech and the district of Kolín. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const {
    initialUrl = '/',
    device = createFakeDevice(),
    storage = createFakeStorage({
      userData: { ...options, settings: { ...KOLIN_SETTINGS, ...options.settings } },
    }),
    dataset = createDataset(options),
  } = options;
  const dependencies = { dataset, storage, device };

  const { unmount } = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await flushPendingWork();

  return {
    user: userEvent.setup(),
    device,
    storage,
    async restartApp(changes) {
      await flushPendingWork();
      unmount();
      return renderApp({ ...options, initialUrl: '/', storage, ...changes });
    },
  };
}

/** Settles storage promises, then the timers with which lists finish their first layout. */
export async function flushPendingWork(): Promise<void> {
  await act(async () => {});
  await act(() => jest.runOnlyPendingTimersAsync());
}
