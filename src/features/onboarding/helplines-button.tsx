import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';

export function HelplinesButton(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <Button
      variant="urgent"
      size="small"
      icon={LifebuoyIcon}
      label={t('helplines.title')}
      onPress={() => openRoute(ROUTES.helplines)}
    />
  );
}
