import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';

export function RenderErrorScreen(): ReactNode {
  const { t } = useTranslation();
  const { resetToStart } = useScreenNavigation();

  return (
    <Screen>
      <EmptyState
        titleLevel={1}
        icon={WrenchIcon}
        tone="warning"
        title={t('shell.renderError.title')}
        message={t('shell.renderError.message')}
      >
        <Button label={t('common.goHome')} onPress={resetToStart} />
      </EmptyState>
    </Screen>
  );
}
