import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';

export function SelfTestLink(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <LinkRow
      leading={<IconBadge icon={CompassIcon} tone="carer" />}
      title={t('selfTest.title')}
      subtitle={t('selfTest.linkHint')}
      onPress={() => openRoute(ROUTES.selfTest)}
    />
  );
}
