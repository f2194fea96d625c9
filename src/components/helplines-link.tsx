import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';

export function HelplinesLink(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <LinkRow
      leading={<IconBadge icon={LifebuoyIcon} tone="carer" />}
      title={t('helplines.title')}
      subtitle={t('helplines.linkHint')}
      onPress={() => openRoute(ROUTES.helplines)}
    />
  );
}
