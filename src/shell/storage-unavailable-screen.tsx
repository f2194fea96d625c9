import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExternalActions } from '@/hooks/use-external-actions';
import { useUserDataActions } from '@/hooks/use-user-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';

/** The same in both countries, so it does not depend on the unreadable settings. */
const AMBULANCE_PHONE = '155';

export function StorageUnavailableScreen({ cause }: { cause: 'read_failed' | 'newer_version' }): ReactNode {
  const { t } = useTranslation();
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
      </EmptyState>
    </Screen>
  );
}
