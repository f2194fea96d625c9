import type { ErrorBoundaryProps } from 'expo-router';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon={WrenchIcon}
        tone="warning"
        title={t('shell.renderError.title')}
        message={t('shell.renderError.message')}
      >
        <Button label={t('common.goHome')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
