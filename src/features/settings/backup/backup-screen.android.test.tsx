import { screen } from '@testing-library/react-native';

import { createBackupFile } from '@test/create-picked-file';
import { createFakeDevice } from '@test/fake-device';
import { createFakeStorage } from '@test/fake-storage';
import { pressHardwareBack } from '@test/hardware-back';
import { PRESOV_SETTINGS, renderApp } from '@test/render-app';

describe('hardware back', () => {
  test('opens Home after an import has completed onboarding', async () => {
    const pickedFile = createBackupFile({ settings: { ...PRESOV_SETTINGS, onboarded: true } });
    const { user } = await renderApp({
      storage: createFakeStorage(),
      device: createFakeDevice({ pickedFile }),
    });
    await user.press(screen.getByRole('button', { name: 'Mám zálohu ze starého telefonu' }));
    await user.press(screen.getByRole('button', { name: 'Vybrat soubor se zálohou' }));
    await user.press(screen.getByRole('button', { name: 'Načíst zálohu' }));

    await pressHardwareBack();

    expect(screen.getByText('Prešov')).toBeOnTheScreen();
  });
});
