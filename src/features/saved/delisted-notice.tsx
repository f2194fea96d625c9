import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/notice';

export function DelistedNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="warning" icon={WarningIcon} message={t('provider.delisted.title')} />;
}
