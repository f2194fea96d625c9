import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';

export function NotFoundScreen({ isProvider }: { isProvider?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { resetToStart } = useScreenNavigation();
  const messageKey = isProvider ? 'provider.notFound' : 'common.notFound';
  const title = t(`${messageKey}.title`);

  return (
    <Screen topBar={{ title }}>
      <EmptyState
        titleLevel={1}
        icon={SignpostIcon}
        tone="primary"
        title={title}
        message={t(`${messageKey}.message`)}
      >
        <Button label={t('common.goHome')} onPress={resetToStart} />
      </EmptyState>
    </Screen>
  );
}
