import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useState, type ReactNode } from 'react';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { useExternalActions } from '@/hooks/use-external-actions';
import { useUserDataActions } from '@/hooks/use-user-data';
import { I18N_INSTANCES } from '@/i18n/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';

/** The same in both countries, so it does not depend on the unreadable settings. */
const AMBULANCE_PHONE = '155';

export function StorageUnavailableScreen({ cause }: { cause: 'read_failed' | 'newer_version' }): ReactNode {
  // The stored language is unknown, so the screen offers both.
  const [language, setLanguage] = useState(DEFAULT_SETTINGS.uiLanguage);
  const otherLanguage = language === 'cs' ? 'sk' : 'cs';
  const { t } = I18N_INSTANCES[language];
  const { loadUserData } = useUserDataActions();
  const { callPhone } = useExternalActions();

  return (
    <Screen>
      <EmptyState
        titleLevel={1}
        icon={LockSimpleIcon}
        tone="warning"
        title={t(`shell.${cause}.title`)}
        message={t(`shell.${cause}.message`)}
      >
        {cause === 'read_failed' && <Button label={t('common.retry')} onPress={loadUserData} />}
        <Button
          variant="urgent"
          icon={PhoneIcon}
          iconWeight="fill"
          label={t('shell.callAmbulance', { phone: AMBULANCE_PHONE })}
          onPress={() => callPhone(AMBULANCE_PHONE)}
        />
        <Button
          variant="text"
          label={I18N_INSTANCES[otherLanguage].t('settings.languageName')}
          onPress={() => setLanguage(otherLanguage)}
        />
      </EmptyState>
    </Screen>
  );
}
